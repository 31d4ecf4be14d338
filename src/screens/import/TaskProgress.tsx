import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenScrollView } from '../../components/Screen';
import type { ProgressTask } from '../../hooks/useProgressTask';

interface TaskProgressProps {
  title: string;
  message: string;
  task: ProgressTask;
}

export function TaskProgress({ title, message, task }: TaskProgressProps): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState title={title} message={message}>
        <ProgressBar label={title} progress={task.progress ?? 0} />
        <Button label="Cancel" variant="text" onPress={task.cancelTask} />
      </EmptyState>
    </ScreenScrollView>
  );
}
