import { chromium, type Browser } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

import { getChromiumLaunchOptions } from '../chromium';

const FRAME_SIZE_PX = 480;
const MODULE_SIZE_PX = 6;
const BLACK_LUMA = 0;
const WHITE_LUMA = 255;
const NEUTRAL_CHROMA = 128;

/** Returns a one-frame YUV4MPEG2 video with the QR code of `text` at its centre. */
function renderQrVideo(text: string): Buffer {
  const { modules } = QRCode.create(text);
  const codeSizePx = modules.size * MODULE_SIZE_PX;
  const marginPx = (FRAME_SIZE_PX - codeSizePx) / 2;
  const lumaPlane = Buffer.alloc(FRAME_SIZE_PX * FRAME_SIZE_PX, WHITE_LUMA);
  for (let y = 0; y < codeSizePx; y++) {
    for (let x = 0; x < codeSizePx; x++) {
      if (modules.get(Math.floor(y / MODULE_SIZE_PX), Math.floor(x / MODULE_SIZE_PX))) {
        lumaPlane[(marginPx + y) * FRAME_SIZE_PX + marginPx + x] = BLACK_LUMA;
      }
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE_PX} H${FRAME_SIZE_PX} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  return Buffer.concat([Buffer.from(header), lumaPlane, chromaPlanes]);
}

/** Launches a Chromium whose camera shows the QR code of `text`. `videoPath` ends in `.y4m`. */
export async function launchCameraBrowser(text: string, videoPath: string): Promise<Browser> {
  await writeFile(videoPath, renderQrVideo(text));
  return chromium.launch(
    getChromiumLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
}
