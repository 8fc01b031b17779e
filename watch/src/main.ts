import type { MapScene } from '@boat-logging/core/sharing/map-scene';
import { reloadWhenReachable, startPolling } from './poll-panel';

const mapContainer = document.getElementById('map');
// The map is most of the page's weight, so the text updates without waiting for it.
const mapPromise = mapContainer && loadMap(mapContainer);

async function loadMap(container: HTMLElement) {
  // A browser caches a failed import for the life of the page, so only a reload can retry it.
  const module = await import('./map/scene-map').catch(reloadWhenReachable);
  return module?.createSceneMap(container);
}

async function updateMap(): Promise<void> {
  const map = await mapPromise;
  const sceneJson = document.getElementById('scene')?.textContent ?? 'null';
  const scene = JSON.parse(sceneJson) as MapScene | null;
  if (scene) map?.showScene(scene);
}

/** Leaves unchanged sections alone, which keeps their selection, focus and screen reader state. */
function updateSections(panelHtml: string): void {
  const panel = new DOMParser().parseFromString(panelHtml, 'text/html');
  for (const section of panel.querySelectorAll('body > :not(#map)')) {
    const current = document.getElementById(section.id);
    if (!current?.isEqualNode(section)) current?.replaceChildren(...section.childNodes);
  }
}

void updateMap();

if (document.body.dataset.live === 'true') {
  const { refreshPanel } = startPolling(`${location.pathname}/panel`, {
    onPanel(panelHtml) {
      updateSections(panelHtml);
      document.body.classList.remove('disconnected');
      void updateMap();
    },
    onOutdated: () => document.body.classList.add('disconnected'),
    onEnded() {
      document.title = 'Boat Logging';
      mapContainer?.remove();
    },
  });
  window.addEventListener('online', refreshPanel);
  window.addEventListener('offline', refreshPanel);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) refreshPanel();
  });
}
