export interface SamplePlan {
  title: string;
  description: string;
  /** Names of the landmarks to visit. All but the first and the last become waypoints. */
  stops: string[];
  pointCount: number;
  hasElevation: boolean;
}

export const SAMPLE_PLANS: SamplePlan[] = [
  {
    title: 'Larch Pike Horseshoe',
    description: 'Loop with waypoints',
    stops: [
      'Brackenford',
      'Winter Hut',
      'Linden Fell',
      'Larch Pike',
      'Copper Lodge',
      'Crow Horn',
      'Brackenford',
    ],
    pointCount: 1200,
    hasElevation: true,
  },
  {
    title: 'Briar Crag from Stagwick',
    description: 'Out-and-back summit',
    stops: ['Stagwick', 'Holly Lodge', 'Briar Crag', 'Holly Lodge', 'Stagwick'],
    pointCount: 801,
    hasElevation: true,
  },
  {
    title: 'Raven Water Balcony',
    description: 'No elevation data',
    stops: ['Kestrelford', 'Silver Knoll', 'Alderdale'],
    pointCount: 460,
    hasElevation: false,
  },
  {
    title: 'The Marten High Route',
    description: 'Hut-to-hut trek',
    stops: [
      'Aspendale',
      'Larchwick',
      'Hart Head',
      'Alderdale',
      'Juniper Top',
      'Juniperwick',
      'Wren Hut',
      'Holly Lodge',
      'Marten Peak',
      'Otter Lodge',
      'Frost Hut',
      'Thorn Hut',
      'Silver Hut',
      'Raven Hut',
      'Hazel Hut',
      'Slatedale',
    ],
    pointCount: 3000,
    hasElevation: true,
  },
];
