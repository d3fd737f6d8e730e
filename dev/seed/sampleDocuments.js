import sharp from 'sharp';

const PORTRAIT = `<rect width="400" height="400" fill="#2f5d7c"/>
  <path d="M108 190a92 100 0 1 1 184 0v120H108z" fill="#33231a"/>
  <ellipse cx="200" cy="420" rx="150" ry="130" fill="#e8b13a"/>
  <rect x="172" y="230" width="56" height="84" rx="28" fill="#c98f68"/>
  <ellipse cx="200" cy="180" rx="66" ry="78" fill="#dda57d"/>
  <path d="M128 170c10-90 134-100 144 0-50-10-80-30-92-50-10 24-28 42-52 50z" fill="#33231a"/>`;

function drawCard(color) {
  return `<rect width="400" height="400" fill="#20262c"/>
    <rect x="24" y="84" width="352" height="232" rx="18" fill="#eef1f4"/>
    <path d="M24 102a18 18 0 0 1 18-18h316a18 18 0 0 1 18 18v38H24z" fill="${color}"/>
    <rect x="48" y="164" width="96" height="124" rx="8" fill="#aab4be"/>
    <path d="M168 180h180M168 222h140M168 264h160" stroke="#7d8893" stroke-width="16"/>`;
}

function renderJpeg(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Drawn JPEG files, by document type. */
export const SAMPLE_DOCUMENTS = {
  licence: await renderJpeg(drawCard('#2f6fb3')),
  registration: await renderJpeg(drawCard('#3d8f62')),
  photo: await renderJpeg(PORTRAIT),
};
