import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { TrackSegment } from '@boat-logging/core/track/types';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Rendered centred on `position`, in a square of `size` points. */
  icon: ReactElement;
  size: number;
  /** Shown beside the icon where there is room. Earlier markers take precedence. */
  name?: string;
  onPress?: () => void;
}

export interface MapProps {
  segments: TrackSegment[];
  markers: MapMarker[];
  /** Drawn over `markers`. It is not fitted, so moving it leaves the camera and labels alone. */
  cursor?: MapMarker;
}

export interface MapLine extends TrackSegment {
  color: string;
  width: number;
}

export interface TileMapProps extends MapProps {
  /** Returns the lines that draw `segments`, lowest first. */
  createLines: (segments: TrackSegment[]) => MapLine[];
  /** Called with the points per degree of longitude once the camera has moved. */
  onScaleChange: (pointsPerDegree: number) => void;
  /** Called when tiles cannot be loaded, so that the caller can draw the grid chart instead. */
  onTileError: () => void;
}

/** Fills its parent, and fits the camera to its content until the user pans or zooms. */
export type TileMap = ComponentType<TileMapProps>;
