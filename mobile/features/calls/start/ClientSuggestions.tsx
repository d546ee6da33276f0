import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecentClient } from '@domain/work/records';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';

const MATCHES_SHOWN = 3;
const RECENT_SHOWN = 8;

interface SuggestionProps {
  clients: RecentClient[];
  onPick(client: RecentClient): void;
}

const keyOf = ({ clientName, address }: RecentClient): string => `${clientName}\n${address}`;

/** Right under the name while it is typed, where the keyboard leaves them in sight. */
export function MatchingClients({ clients, onPick }: SuggestionProps): ReactElement | null {
  if (clients.length === 0) return null;
  return (
    <Card rows>
      {clients.slice(0, MATCHES_SHOWN).map((client) => (
        <ListRow
          key={keyOf(client)}
          icon="time-outline"
          label={client.clientName}
          detail={client.address}
          onPress={() => onPick(client)}
        />
      ))}
    </Card>
  );
}

export function RecentClients({ clients, onPick }: SuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  if (clients.length === 0) return null;
  const shown = clients.slice(0, RECENT_SHOWN);
  const label = ({ clientName, address }: RecentClient): string => {
    const hasSeveralSites = clients.filter((other) => other.clientName === clientName).length > 1;
    return hasSeveralSites && address ? `${clientName} · ${address}` : clientName;
  };
  return (
    <>
      <SectionTitle title={t('calls.new.recent')} />
      <ChipRow>
        {shown.map((client) => (
          <Chip key={keyOf(client)} label={label(client)} onPress={() => onPick(client)} />
        ))}
      </ChipRow>
    </>
  );
}
