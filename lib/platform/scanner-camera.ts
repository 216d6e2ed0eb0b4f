import type { ComponentType } from 'react';

/** The camera behind the Scanner screen. */
export interface ScannerCamera {
  Viewfinder: ComponentType;
}
