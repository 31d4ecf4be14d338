import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Button } from '../../src/components/Button';
import { useEdit, type Edit } from '../../src/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../src/hooks/useDatabaseQuery';
import type { Queryable } from '../../src/services/database/database';
import { accountValues, deviceValues } from '../../src/services/database/schema/storedValues';
import { readStoredValue, writeStoredValue } from '../../src/services/database/storedValues';
import { createTestApp, renderWithApp } from '../support/renderWithApp';

const counter = { table: deviceValues, key: 'counter', defaultValue: 0 };
const readCounter = (db: Queryable) => readStoredValue(db, counter);

function Counter({ queryFn = readCounter }) {
  const { data } = useDatabaseQuery({ queryKey: ['counter'], tables: [deviceValues], queryFn });
  return <Text>Count {data}</Text>;
}

function EditButton({ edit }: { edit: Edit }) {
  const runEdit = useEdit();
  return <Button label="Save" onPress={() => runEdit(edit)} />;
}

test('a query reruns after a write to its table', async () => {
  const app = await createTestApp();
  renderWithApp(<Counter />, app);
  await screen.findByText('Count 0');

  await act(() => app.services.database.transaction(tx => writeStoredValue(tx, counter, 1)));

  expect(await screen.findByText('Count 1')).toBeOnTheScreen();
});

test('a query does not rerun after a write to another table', async () => {
  const app = await createTestApp();
  const queryFn = jest.fn(readCounter);
  renderWithApp(<Counter queryFn={queryFn} />, app);
  await screen.findByText('Count 0');

  await act(() => app.services.database.transaction(async tx => tx.delete(accountValues)));

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a write during the first fetch is not missed', async () => {
  const app = await createTestApp();
  const queryFn = jest.fn(readCounter).mockImplementationOnce(async db => {
    const staleCount = await readCounter(db);
    await app.services.database.transaction(tx => writeStoredValue(tx, counter, 1));
    return staleCount;
  });

  renderWithApp(<Counter queryFn={queryFn} />, app);

  expect(await screen.findByText('Count 1')).toBeOnTheScreen();
});

test('a failed local write is shown to the user', async () => {
  renderWithApp(
    <EditButton edit={() => Promise.reject(new Error('disk I/O error'))} />,
    await createTestApp(),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
});
