import { screen } from '@testing-library/react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { createTestApp, renderWithApp } from '../support/renderWithApp';

test('a rendering error is reported and replaced by a screen with Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failure');
  const onError = jest.fn();
  function FailingComponent(): never {
    throw error;
  }

  renderWithApp(
    <ErrorBoundary onError={onError}>
      <FailingComponent />
    </ErrorBoundary>,
    await createTestApp(),
  );

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(onError).toHaveBeenCalledWith(error);
});
