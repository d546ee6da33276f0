import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isErrorCode } from '@domain/errorCodes';
import { pastedTasks } from '@domain/schedule/pastedTasks';
import { taskTitleSchema, type Task } from '@domain/work/fields';
import { MAX_TASKS } from '@domain/work/limits';
import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/ControlledTextField';
import { IconButton } from '@/components/IconButton';
import { SectionTitle } from '@/components/SectionTitle';
import { TextField } from '@/components/TextField';
import { newId } from '@/services/ids';
import { withNewTasks, type EditorValues } from './editorValues';
import { useSetValues } from './useEditorForm';

const SIDE_BY_SIDE = { flexDirection: 'row' } as const;

function NewTasks(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<EditorValues>();
  const setValues = useSetValues();
  const [tasks, newTasks] = useWatch({ control, name: ['tasks', 'newTasks'] });
  const count = pastedTasks(newTasks).length;
  const isTooMany = tasks.length + count > MAX_TASKS;
  return (
    <>
      <ControlledTextField
        control={control}
        name="newTasks"
        multiline
        label={t('schedule.editor.newTasks')}
        hint={t('schedule.editor.newTasksHint')}
        error={isTooMany ? t('errors.too_many_tasks') : undefined}
      />
      {count > 0 && (
        <Button
          variant="outline"
          icon="add"
          label={t('schedule.editor.addTasks', { count })}
          disabled={isTooMany}
          onPress={() => setValues({ tasks: withNewTasks(getValues(), newId), newTasks: '' })}
        />
      )}
    </>
  );
}

export function TaskFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<EditorValues>();
  const setValues = useSetValues();
  const tasks = useWatch({ control, name: 'tasks' });
  const [isReordering, setIsReordering] = useState(false);
  const without = (task: Task): Task[] => tasks.filter(({ id }) => id !== task.id);

  function faultOf({ title }: Task): string | undefined {
    const code = taskTitleSchema.safeParse(title).error?.issues[0]?.message;
    return isErrorCode(code) ? t(`errors.${code}`) : undefined;
  }

  function arrow(task: Task, to: number, direction: 'moveUp' | 'moveDown'): ReactElement {
    const others = without(task);
    return (
      <IconButton
        repeatable
        icon={direction === 'moveUp' ? 'arrow-up' : 'arrow-down'}
        label={t(`schedule.editor.${direction}`, { title: task.title })}
        disabled={to < 0 || to >= tasks.length}
        onPress={() => setValues({ tasks: [...others.slice(0, to), task, ...others.slice(to)] })}
      />
    );
  }

  const toggle = (
    <Button
      variant="text"
      repeatable
      label={isReordering ? t('common.done') : t('schedule.editor.reorder')}
      onPress={() => setIsReordering(!isReordering)}
    />
  );
  return (
    <>
      <SectionTitle title={t('schedule.tasks')} right={tasks.length > 1 && toggle} />
      {tasks.map((task, place) => (
        <TextField
          key={task.id}
          value={task.title}
          onChangeText={(title) => setValues({ tasks: tasks.map((one) => (one === task ? { ...one, title } : one)) })}
          error={faultOf(task)}
          hideLabel
          label={t('schedule.editor.task', { number: place + 1 })}
          trailing={
            isReordering && tasks.length > 1 ? (
              <View style={SIDE_BY_SIDE}>
                {arrow(task, place - 1, 'moveUp')}
                {arrow(task, place + 1, 'moveDown')}
              </View>
            ) : (
              <IconButton
                icon="close"
                tone="quiet"
                label={t('schedule.editor.remove', { title: task.title })}
                onPress={() => setValues({ tasks: without(task) })}
              />
            )
          }
        />
      ))}
      <NewTasks />
    </>
  );
}
