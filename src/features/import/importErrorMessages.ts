import type { ImportErrorCode } from '@data/gpxImport';

interface ImportErrorMessage {
  title: string;
  /** The cause, and what to do next. */
  explanation: string;
}

const INVALID_FILE_TITLE = 'This file is not a valid GPX.';
const NO_POINTS_TITLE = 'No track points found.';

export const IMPORT_ERROR_MESSAGES: Record<ImportErrorCode, ImportErrorMessage> = {
  empty: {
    title: INVALID_FILE_TITLE,
    explanation: 'It is empty. Download it again, or ask for a new copy.',
  },
  malformed: {
    title: INVALID_FILE_TITLE,
    explanation:
      'It is damaged, or in another format such as KML, FIT or ZIP. Export the route as GPX and try again.',
  },
  truncated: {
    title: INVALID_FILE_TITLE,
    explanation:
      'It stops part-way, so some of the route may be missing. Download it again, or ask for a new copy.',
  },
  noPoints: {
    title: NO_POINTS_TITLE,
    explanation: 'There is no line to follow in this file. Export it again as a track or a route.',
  },
  waypointsOnly: {
    title: NO_POINTS_TITLE,
    explanation:
      'This file marks places but has no line between them. Export it again as a track or a route.',
  },
  invalidCoordinates: {
    title: NO_POINTS_TITLE,
    explanation:
      'The positions in this file are not in decimal degrees, like 46.5582. Export it again as standard GPX.',
  },
  tooManyElements: {
    title: 'This file holds too much for one route.',
    explanation:
      'It has over 10,000 waypoints or separate pieces of track. Export only the route you plan to walk.',
  },
  tooLarge: {
    title: 'This file is larger than 20 MB.',
    explanation: 'Export the route with fewer points, or one stage at a time.',
  },
  unreadable: {
    title: 'This file could not be opened.',
    explanation: 'If it is in a message or a cloud folder, save it to this phone and try again.',
  },
};
