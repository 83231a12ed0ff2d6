import { filterCells, findMaximumInDisk, selectSpacedCells, visitDisk } from './cellQueries';
import { type Drainage, OUTLETS } from './drainage';
import type { Lakes } from './water';
import type { Landmark } from '../features';
import { getCellPoint, type Grid, type Point } from '../grid';
import { computeDistanceCells, SHEET_SIZE_CELLS, SHEET_TILE } from '../sheet';

const PEAK_SPACING_CELLS = 26;
const VILLAGE_SPACING_CELLS = 105;

/** Distance between labels, as a fraction of a tile. */
const LABEL_SPACING_TILES = 0.36;

const NAME_STEMS = `Raven Alder Larch Kestrel Juniper Rowan Marten Heron Bracken Falcon Aspen Otter
  Hazel Ember Flint Elder Lark Thorn Birch Linden Amber Fox Slate Wren Heather Copper Merlin Willow
  Hart Sorrel Frost Holly Silver Fern Crow Maple Winter Ash Stag Yarrow Briar`.split(/\s+/);

const NAME_ENDINGS = {
  village: ['ford', 'dale', 'wick'],
  peak: [' Peak', ' Crag', ' Horn', ' Pike', ' Fell', ' Head', ' Top', ' Edge', ' Knoll', ' Hill'],
  lake: [' Water'],
  tarn: [' Tarn', ' Lake'],
  hut: [' Hut', ' Lodge'],
};

type NamedPoint = Omit<Landmark, 'minZoom'>;

/** Returns the named features, most important first. */
export function createLandmarks(elevation: Grid, lakes: Lakes, drainage: Drainage): Landmark[] {
  const { waterMask, tarnCenters } = lakes;
  const hutSites = tarnCenters.map((center) => findHutSite(elevation, waterMask, center));
  const peaks = namePoints('peak', findPeaks(elevation), NAME_ENDINGS.peak);
  return assignMinZooms([
    ...namePoints('lake', OUTLETS, NAME_ENDINGS.lake),
    ...peaks.slice(0, 20),
    ...namePoints('village', findVillageSites(waterMask, drainage), NAME_ENDINGS.village),
    ...namePoints('lake', tarnCenters, NAME_ENDINGS.tarn),
    ...peaks.slice(20),
    ...namePoints('hut', hutSites, NAME_ENDINGS.hut),
  ]);
}

function findPeaks(elevation: Grid): Point[] {
  const isHighestWithin = (index: number, radiusCells: number): boolean =>
    elevation.values[index] === findMaximumInDisk(elevation, index, radiusCells);
  const summits = filterCells(
    elevation,
    (index) =>
      elevation.values[index] > 900 && isHighestWithin(index, 2) && isHighestWithin(index, 9),
  );
  return selectSpacedCells(
    elevation,
    summits,
    PEAK_SPACING_CELLS,
    (index) => elevation.values[index],
  );
}

/** Returns points on the larger rivers, clear of the lakes. */
function findVillageSites(waterMask: Grid, { catchmentsKm2 }: Drainage): Point[] {
  const riverCells = filterCells(
    waterMask,
    (index) => catchmentsKm2[index] > 14 && findMaximumInDisk(waterMask, index, 9) < 0,
  );
  return selectSpacedCells(
    waterMask,
    riverCells,
    VILLAGE_SPACING_CELLS,
    (index) => catchmentsKm2[index],
  );
}

/** Returns the cell of median height in the strip of land around the tarn at `center`. */
function findHutSite(elevation: Grid, waterMask: Grid, center: Point): Point {
  const shoreIndices: number[] = [];
  visitDisk(waterMask, center, 10, (index) => {
    const isNearWater = (radiusCells: number): boolean =>
      findMaximumInDisk(waterMask, index, radiusCells) > 0;
    if (isNearWater(2.1) && !isNearWater(1.5)) shoreIndices.push(index);
  });
  shoreIndices.sort((first, second) => elevation.values[second] - elevation.values[first]);
  return getCellPoint(elevation, shoreIndices[Math.floor(shoreIndices.length / 2)]);
}

/** Names are unique until every stem has had every one of `endings`; later points are dropped. */
function namePoints(kind: Landmark['kind'], points: Point[], endings: string[]): NamedPoint[] {
  return points.slice(0, NAME_STEMS.length * endings.length).map((point, index) => {
    const stemIndex = index % NAME_STEMS.length;
    const endingIndex = ((stemIndex % 3) + Math.floor(index / NAME_STEMS.length)) % endings.length;
    return { kind, point, name: NAME_STEMS[stemIndex] + endings[endingIndex] };
  });
}

/** Shows each label from the zoom at which it clears every earlier one. */
function assignMinZooms(namedPoints: NamedPoint[]): Landmark[] {
  return namedPoints.map((namedPoint, index) => {
    const distancesCells = namedPoints
      .slice(0, index)
      .map(({ point }) => computeDistanceCells(point, namedPoint.point));
    const clearanceCells = Math.max(Math.min(SHEET_SIZE_CELLS, ...distancesCells), 1);
    const scale = (LABEL_SPACING_TILES * SHEET_SIZE_CELLS) / clearanceCells;
    return { ...namedPoint, minZoom: SHEET_TILE.z + Math.max(Math.ceil(Math.log2(scale)), 1) };
  });
}

export function listLandmarkPoints(landmarks: Landmark[], ...kinds: Landmark['kind'][]): Point[] {
  return landmarks.filter(({ kind }) => kinds.includes(kind)).map(({ point }) => point);
}
