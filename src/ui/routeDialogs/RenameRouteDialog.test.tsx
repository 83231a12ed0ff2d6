import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { PaperProvider } from 'react-native-paper';

import { LIGHT_THEME } from '../theme';
import { RenameRouteDialog } from './RenameRouteDialog';

jest.useFakeTimers();

test('gives the input its new value in the first commit after a keystroke', () => {
  const handleCommit = jest.fn();
  render(
    <Profiler id="dialog" onRender={handleCommit}>
      <PaperProvider theme={LIGHT_THEME}>
        <RenameRouteDialog routeName="Ridge" renameRoute={jest.fn()} onDismiss={jest.fn()} />
      </PaperProvider>
    </Profiler>,
  );
  handleCommit.mockReset().mockImplementation(() => screen.queryByDisplayValue('Ridges') !== null);

  fireEvent.changeText(screen.getByLabelText('Route name'), 'Ridges');

  expect(handleCommit).toHaveNthReturnedWith(1, true);
});
