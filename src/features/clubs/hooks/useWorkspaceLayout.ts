import { useWindowDimensions } from 'react-native';

const MIN_RAIL_WIDTH = 700;
const MIN_RAIL_HEIGHT = 500;
const MIN_TWO_PANE_WIDTH = 960;

export function useWorkspaceLayout(): { hasRail: boolean; hasTwoPanes: boolean } {
  const { width, height } = useWindowDimensions();
  const hasRail = width >= MIN_RAIL_WIDTH && height >= MIN_RAIL_HEIGHT;
  return { hasRail, hasTwoPanes: hasRail && width >= MIN_TWO_PANE_WIDTH };
}
