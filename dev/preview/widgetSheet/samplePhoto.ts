export const SAMPLE_PHOTO_FILE_NAME = 'mountains.svg';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4aa3ff"/><stop offset="0.7" stop-color="#ffd9a0"/></linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>
  <circle cx="72" cy="40" r="11" fill="#fff"/>
  <path d="M0 72 24 42 46 68 64 52 100 80V100H0Z" fill="#7a62b8"/>
  <path d="M0 90 34 68 60 86 82 74 100 84V100H0Z" fill="#2c6e6a"/>
</svg>`;

export function getSamplePhotoUri(fileName: string): string | null {
  return fileName === SAMPLE_PHOTO_FILE_NAME
    ? `data:image/svg+xml;base64,${btoa(PHOTO_SVG)}`
    : null;
}
