const SAMPLE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////' +
  '////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AW//Z';

/** A valid JPEG of 8 by 8 grey pixels. */
export const SAMPLE_JPEG: Uint8Array = Uint8Array.from(atob(SAMPLE_JPEG_BASE64), (character) =>
  character.charCodeAt(0),
);
