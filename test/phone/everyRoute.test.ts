import { screen } from '@testing-library/react-native';
import { listRoutes } from '../browser/screenVisits';
import { openRoute } from './openRoute';

/** A phone cannot show a string that is not inside a Text, but the test renderer accepts it. */
function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
}

const logMessage = jest.fn();
jest.spyOn(console, 'error').mockImplementation(logMessage);
jest.spyOn(console, 'warn').mockImplementation(logMessage);

beforeEach(() => logMessage.mockClear());

it.each(listRoutes())('renders %s with its content and no warning', async (route) => {
  const { responses } = await openRoute(route);

  expect(responses.filter((response) => !response.ok)).toEqual([]);
  expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryAllByRole('progressbar')).toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(findBareStrings)).toEqual([]);
  expect(logMessage.mock.calls).toEqual([]);
});
