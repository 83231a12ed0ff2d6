import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { Asset } from 'expo-asset';

const hostDocument = window.parent.document;

/** The elements of public/simulator.html that React renders into, from inside the iframe. */
interface HostContainers {
  overlay: HTMLElement;
  panel: HTMLElement;
}

/** Discards what the previous launch of the app left in the element. */
function createContainer(elementId: string): HTMLElement {
  const container = hostDocument.createElement('div');
  hostDocument.getElementById(elementId)?.replaceChildren(container);
  return container;
}

function addFont(family: string, weight: string, assetModule: string | number): void {
  const { uri } = Asset.fromModule(assetModule);
  // A face from the iframe's constructor does not repaint the host page when it has loaded.
  const { FontFace: HostFontFace } = window.parent.window;
  hostDocument.fonts.add(new HostFontFace(family, `url("${uri}")`, { weight }));
}

export function prepareHostPage(): HostContainers {
  addFont('Atkinson', '400', AtkinsonHyperlegibleNext_400Regular);
  addFont('Atkinson', '700', AtkinsonHyperlegibleNext_700Bold);
  addFont('Icons', '400', Object.values<string | number>(MaterialCommunityIcons.font)[0]);
  return { overlay: createContainer('overlay'), panel: createContainer('panel') };
}

/** Shakes the phone frame, since a desktop cannot vibrate. */
export function animateVibration(pulseCount: number): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  const offsetsPx = [0, -4, 4, -4, 4, -3, 3, 0, 0, 0, 0, 0];
  hostDocument
    .getElementById('phone')
    ?.animate(
      { translate: offsetsPx.map((offsetPx) => `${offsetPx}px`) },
      { duration: 650, iterations: pulseCount },
    );
}
