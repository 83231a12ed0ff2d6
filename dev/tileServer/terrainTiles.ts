export { renderPlainTile as renderTerrainTile } from './plainTiles';
