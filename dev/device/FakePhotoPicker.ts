import type { PhotoPicker } from '../../mobile/src/platform/PhotoPicker';

const SAMPLE_PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 60 60">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3B2A78"/><stop offset=".45" stop-color="#E2708A"/><stop offset=".7" stop-color="#FFD08A"/></linearGradient>
<path d="M0 0h60v60H0z" fill="url(#sky)"/><circle cx="41" cy="32" r="7" fill="#FFF3D0"/>
<path d="M0 40l11-13 9 9 7-6 14 12 9-7 10 8v17H0z" fill="#5A3670"/><path d="M0 49l15-9 14 8 12-5 19 8v9H0z" fill="#271C45"/></svg>`;

const SAMPLE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(SAMPLE_PHOTO_SVG)}`;

/** Every pick yields the same drawn landscape under a new file name. */
export class FakePhotoPicker implements PhotoPicker {
  outcome: 'picked' | 'cancelled' | 'failed' = 'picked';
  fileNames: string[] = [];
  requestedAspectRatios: number[] = [];

  async pickPhoto(aspectRatio: number): Promise<string | null> {
    this.requestedAspectRatios.push(aspectRatio);
    if (this.outcome === 'failed') {
      throw new Error('Simulated photo picker failure');
    }
    if (this.outcome === 'cancelled') {
      return null;
    }
    const fileName = `photo-${Date.now()}-${this.requestedAspectRatios.length}.jpg`;
    this.fileNames.push(fileName);
    return fileName;
  }

  getPhotoUri(fileName: string): string {
    return this.fileNames.includes(fileName) ? SAMPLE_PHOTO_URI : 'data:image/jpeg;base64,';
  }

  async listPhotos(): Promise<string[]> {
    return [...this.fileNames];
  }

  async deletePhoto(fileName: string): Promise<void> {
    this.fileNames = this.fileNames.filter(name => name !== fileName);
  }
}
