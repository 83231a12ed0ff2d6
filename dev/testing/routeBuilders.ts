export { createGpx } from './builders/gpx';
