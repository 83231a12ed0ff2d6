export { RouteDetailScreen as default } from '@features/routeDetail/RouteDetailScreen';
