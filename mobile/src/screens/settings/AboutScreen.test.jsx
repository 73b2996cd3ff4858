import { screen } from '@testing-library/react-native';
import appConfig from '../../../app.config';
import { FISHER, OFFICER } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

test.each([FISHER, OFFICER])('About shows the version and build to the $role', async (user) => {
  await renderApp({ route: ['About'], user });

  const expectedText = `Version ${appConfig.version} · Build ${appConfig.extra.buildNumber}`;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
