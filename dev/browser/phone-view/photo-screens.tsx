import { randomInt, range } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { drawSeascape } from '../../simulation/seascape';
import { renderJpeg } from '../photos/render-jpeg';
import type { PhotoRequest } from '../simulator/phone-state';
import { Button, Section } from '../ui/controls';

/** Larger than the app's limit, as a real camera's photos are. */
const PHOTO_SIZE_PX = { width: 2400, height: 1800 };
const SAMPLE_SEEDS = range(1, 7);
const CAMERA_SEED_COUNT = 100_000;

function getSeascapeUrl(seed: number): string {
  return `data:image/svg+xml,${encodeURIComponent(drawSeascape(seed))}`;
}

async function pickSeascape(seed: number, onPick: PhotoRequest['onPick']): Promise<void> {
  const { width, height } = PHOTO_SIZE_PX;
  const image = new Image();
  image.src = getSeascapeUrl(seed);
  await image.decode();
  const jpeg = await renderJpeg(PHOTO_SIZE_PX, (context) =>
    context.drawImage(image, 0, 0, width, height),
  );
  onPick([jpeg]);
}

function SeascapePreview({ seed }: { seed: number }) {
  const url = useMemo(() => getSeascapeUrl(seed), [seed]);
  return <img src={url} alt="" />;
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
