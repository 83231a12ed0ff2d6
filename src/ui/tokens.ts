const SHARED_COLORS = {
  routeCovered: '#7C858E',
  position: '#2F7FC1',
  /** Ring around the position dot and the map's markers. */
  markerOutline: '#FFFFFF',
  waypoint: '#566B33',
  onWaypoint: '#FFFFFF',
  mapControl: '#2D3740',
  onMapControl: '#F2ECE0',
  onMapControlActive: '#8CC4F0',
  compassNorth: '#FF6B5E',
  /** The off-route banner, which is equally red in both themes. */
  alert: '#C62828',
  onAlert: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F2ECE0',
  surface: '#FBF8F2',
  surfaceVariant: '#ECE4D5',
  onSurface: '#1E252C',
  onSurfaceVariant: '#4A5561',
  outline: '#808284',
  outlineVariant: '#D5CEBF',
  primary: '#2D3740',
  onPrimary: '#F2ECE0',
  secondary: '#566B33',
  onSecondary: '#FFFFFF',
  successContainer: '#D6DEB8',
  onSuccessContainer: '#33421A',
  warningContainer: '#F6E0BC',
  onWarningContainer: '#7A3A06',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#F8DCD5',
  onErrorContainer: '#8A1A1A',
  routeLine: '#E25A25',
  routeOutline: '#FFFFFF',
  gradeLow: '#D6DEB8',
  gradeMedium: '#EBC27E',
  gradeHigh: '#E58A55',
  contour: '#DDD5C5',
  missingTile: '#DEDDD9',
  shadow: '#1E252C38',
  backdrop: '#13171B80',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#13171B',
  surface: '#1A1F24',
  surfaceVariant: '#29313A',
  onSurface: '#E9E4D8',
  onSurfaceVariant: '#A7B0B8',
  outline: '#77828E',
  outlineVariant: '#3E4852',
  primary: '#E9E4D8',
  onPrimary: '#13171B',
  secondary: '#93A25E',
  onSecondary: '#13171B',
  successContainer: '#33421A',
  onSuccessContainer: '#D6DEB8',
  warningContainer: '#4A3210',
  onWarningContainer: '#F6CE8C',
  error: '#FF8A80',
  onError: '#13171B',
  errorContainer: '#4D1D1B',
  onErrorContainer: '#FFC9C2',
  routeLine: '#FF9B5E',
  routeOutline: '#13171B',
  gradeLow: '#46532F',
  gradeMedium: '#8A6A2F',
  gradeHigh: '#B45F2E',
  contour: '#2B333B',
  missingTile: '#3E4246',
  shadow: '#00000070',
  backdrop: '#000000A8',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

/** The container and content colors that express each tone. */
export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  neutral: { container: 'surfaceVariant', content: 'onSurfaceVariant' },
  success: { container: 'successContainer', content: 'onSuccessContainer' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 28, full: 999 } as const;

/** Heights in dp. The minimum suits a gloved finger. */
export const TOUCH_TARGET = { minimum: 48, primary: 56 } as const;
