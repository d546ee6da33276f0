import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { localDateSchema } from '@domain/fields';
import { Screen } from '@/components/Screen';
import { RoleGate } from '@/features/shell/RoleGate';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useToday } from '@/features/sync/useCompanyTime';
import { leave } from '../leave';
import { AssignmentEditor } from './AssignmentEditor';
import type { FrameProps } from './EditorForm';
import type { EditorTarget } from './editorSubject';

function ScreenFrame({ onClose, ...screen }: FrameProps): ReactElement {
  return <Screen {...screen} onBack={onClose} banner={<SyncBanner />} />;
}

export function EditorScreen(): ReactElement {
  const params = useLocalSearchParams<EditorTarget>();
  const today = useToday();
  return (
    <RoleGate only="admin">
      <AssignmentEditor
        target={{ ...params, date: localDateSchema.safeParse(params.date).data ?? today }}
        Frame={ScreenFrame}
        onOpen={(target) => router.replace({ pathname: '/assignment/edit', params: target })}
        onClose={leave}
      />
    </RoleGate>
  );
}
