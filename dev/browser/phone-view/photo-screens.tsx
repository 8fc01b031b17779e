import { randomInt, range } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { renderJpeg } from '../photos/render-jpeg';
import { drawSeascape } from '../photos/seascape';
import type { PhotoRequest } from '../simulator/phone-state';
import { Button, Section } from '../ui/controls';

/** Larger than the app's limit, as a real camera's photos are. */
const PHOTO_SIZE_PX = { width: 2400, height: 1800 };
const SAMPLE_SEEDS = range(1, 7);
const CAMERA_SEED_COUNT = 100_000;

async function pickSeascape(seed: number, onPick: PhotoRequest['onPick']): Promise<void> {
  onPick([await renderJpeg(PHOTO_SIZE_PX, (context) => drawSeascape(context, seed))]);
}

function SeascapePreview({ seed }: { seed: number }) {
  const drawPreview = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      const context = canvas?.getContext('2d');
      if (context) drawSeascape(context, seed);
    },
    [seed],
  );
  return <canvas ref={drawPreview} width={640} height={480} />;
}

export function CameraScreen({ onPick }: PhotoRequest) {
  const [seed, setSeed] = useState(() => randomInt(CAMERA_SEED_COUNT));
  return (
    <div className="photo-screen" role="dialog" aria-label="Camera">
      <Section title="Camera">
        <SeascapePreview seed={seed} />
        <Button isPrimary icon="camera-outline" onClick={() => void pickSeascape(seed, onPick)}>
          Use photo
        </Button>
        <Button onClick={() => setSeed(seed + 1)}>Retake</Button>
        <Button onClick={() => onPick([])}>Cancel</Button>
      </Section>
    </div>
  );
}

export function LibraryScreen({ onPick }: PhotoRequest) {
  return (
    <div className="photo-screen" role="dialog" aria-label="Photo library">
      <Section title="Photo library">
        <div className="photo-grid">
          {SAMPLE_SEEDS.map((seed) => (
            <button
              key={seed}
              type="button"
              aria-label={`Sample photo ${seed}`}
              onClick={() => void pickSeascape(seed, onPick)}
            >
              <SeascapePreview seed={seed} />
            </button>
          ))}
        </div>
        <label className="button has-covering-input">
          <input
            type="file"
            multiple
            onChange={(event) => onPick(Array.from(event.target.files ?? []))}
          />
          Choose files
        </label>
        <Button onClick={() => onPick([])}>Cancel</Button>
      </Section>
    </div>
  );
}
