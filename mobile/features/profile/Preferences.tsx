import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@domain/accounts/user';
import { Card } from '@/components/Card';
import { FilterPills } from '@/components/FilterPills';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { SectionTitle } from '@/components/SectionTitle';
import { SwitchRow } from '@/components/SwitchRow';
import { saved } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setTheme, themePreferences } from '@/store/preferences';

/** The theme is this device's. The language is also saved to the account, so that mails follow it. */
export function Preferences({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.preferences.theme);
  const save = (preference: Partial<Pick<User, 'locale' | 'messageMails'>>): Promise<boolean> =>
    saved(account.record([{ kind: 'user.update', payload: { userId: user.id, ...preference } }]));

  return (
    <>
      <SectionTitle title={t('common.language')} />
      <LanguageSwitch onChange={(locale) => locale !== user.locale && save({ locale })} />
      <SectionTitle title={t('profile.theme')} />
      <FilterPills
        label={t('profile.theme')}
        options={themePreferences.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={theme}
        onChange={(chosen) => dispatch(setTheme(chosen))}
      />
      <SectionTitle title={t('profile.notifications')} />
      <Card rows>
        <SwitchRow
          label={t('profile.messageMails')}
          detail={t('profile.messageMailsDetail')}
          value={user.messageMails}
          onChange={(messageMails) => save({ messageMails })}
        />
      </Card>
    </>
  );
}
