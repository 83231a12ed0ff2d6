import { writeFileSync } from 'node:fs';

import { addFootpaths, addRoads } from './connections';
import { computeDrainage } from './drainage';
import { generateElevation } from './erosion';
import { createLandmarks, listLandmarkPoints } from './landmarks';
import { createPathNetwork } from './pathNetwork';
import { SAMPLE_PLANS } from './samplePlans';
import { createSampleTrack } from './sampleTracks';
import { createCostFunction } from './stepCost';
import { addLanes, createBuildings } from './villages';
import { floodLakes, traceShores, traceWatercourses } from './water';
import { writeTerrain } from '../terrainFiles';

console.log('Eroding the surface');
const elevation = generateElevation();
const lakes = floodLakes(elevation);
const drainage = computeDrainage(elevation);
const landmarks = createLandmarks(elevation, lakes, drainage);

console.log('Routing roads');
const villages = listLandmarkPoints(landmarks, 'village');
const network = createPathNetwork(
  elevation,
  createCostFunction(elevation, lakes.waterMask, drainage),
);
addRoads(network, villages, elevation);
addLanes(network, villages, elevation, lakes.waterMask);

console.log('Routing samples and footpaths');
const sampleTracks = SAMPLE_PLANS.map((plan) =>
  createSampleTrack(plan, network, elevation, landmarks),
);
addFootpaths(network, listLandmarkPoints(landmarks, 'village', 'peak', 'hut'));

const lines = [
  ...traceWatercourses(elevation, drainage),
  ...traceShores(lakes.waterMask),
  ...network.lines,
];
writeTerrain({ elevation, landmarks, lines: [...lines, ...createBuildings(lines, villages)] });
writeFileSync('dev/samples/sampleTracks.json', JSON.stringify(sampleTracks));
