import type { ListRowProps } from '@ui/components/ListRow';

export const TILE_ATTRIBUTION =
  'Map data: © OpenStreetMap contributors, SRTM | Map style: © OpenTopoMap (CC-BY-SA)';

export const ABOUT_SECTIONS: { title: string; rows: ListRowProps[] }[] = [
  {
    title: 'Privacy',
    rows: [
      {
        icon: 'account-off-outline',
        title: 'Nothing is collected',
        description: 'Handrail has no account, no analytics, no adverts and no server of its own.',
      },
      {
        icon: 'cellphone-lock',
        title: 'Everything stays on this phone',
        description:
          'Your position is never saved or sent. Your routes and maps are left out of cloud backups, so keep your GPX files.',
      },
      {
        icon: 'map-outline',
        title: 'Only maps use the internet',
        description:
          'They come from OpenTopoMap, which sees your IP address and which parts of the map you view or download. Nothing is fetched while you follow a route.',
      },
    ],
  },
  {
    title: 'Map licences',
    rows: [
      {
        title: 'Map data',
        description:
          '© OpenStreetMap contributors, under the Open Database Licence (openstreetmap.org/copyright). Elevation data from SRTM.',
      },
      {
        title: 'Map style',
        description:
          '© OpenTopoMap (opentopomap.org), a volunteer project, under CC-BY-SA. You may share and adapt the map if you credit it and keep the same licence.',
      },
    ],
  },
  {
    title: 'Software licences',
    rows: [
      {
        title: 'Atkinson Hyperlegible Next',
        description: 'Braille Institute · SIL Open Font Licence 1.1',
      },
      { title: 'Material Design Icons', description: 'Pictogrammers · Apache Licence 2.0' },
      { title: 'MapLibre Native and SunCalc', description: 'BSD 2-Clause Licence' },
      { title: 'Flatbush', description: 'ISC Licence' },
      {
        title: 'React Native, Expo and other libraries',
        description:
          'With React Native Paper, Reanimated, MapLibre React Native, fast-xml-parser, Zod and Zustand · MIT Licence',
      },
    ],
  },
];
