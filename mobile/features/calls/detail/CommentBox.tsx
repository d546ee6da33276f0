import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBlank } from '@domain/text';
import { commentSchema } from '@domain/work/fields';
import type { CallComment } from '@domain/work/records';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { saved } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';
import { useDraft } from '@/features/sync/useDraft';
import { useFieldError } from '@/i18n/useFieldError';
import { newId } from '@/services/ids';
import { callDraft, sendComment, type CommentDraft } from '../callDrafts';

const EMPTY = { minHeight: 0 };

export function CommentBox({ callId, comments }: { callId: string; comments: CallComment[] }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const draft = useDraft<CommentDraft>(callDraft(callId, 'comment'), () => ({ commentId: newId(), text: '' }));
  // The box empties when its comment is on the call, whichever screen added it.
  const isAdded = comments.some((comment) => comment.id === draft.value.commentId);
  const text = isAdded ? '' : draft.value.text;
  const error = useFieldError(isBlank(text) ? undefined : commentSchema.safeParse(text).error?.issues[0]?.message);
  return (
    <TextField
      label={t('calls.addComment')}
      hideLabel
      placeholder={t('calls.addComment')}
      hint={t('calls.commentHint')}
      multiline
      numberOfLines={text === '' ? 1 : undefined}
      style={text === '' && EMPTY}
      value={text}
      error={error}
      onChangeText={(typed) => draft.set({ commentId: isAdded ? newId() : draft.value.commentId, text: typed })}
      trailing={
        <IconButton
          icon="send"
          label={t('calls.sendComment')}
          disabled={isBlank(text) || error !== undefined}
          onPress={() => saved(sendComment(account, callId))}
        />
      }
    />
  );
}
