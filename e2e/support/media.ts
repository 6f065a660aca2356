import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { type Page, test } from '@playwright/test';

import { pressButton } from './phone';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses a button that opens a picker, which in the preview is the browser's file chooser. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: TestFile,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

function renderTestPattern(name: string, size: string, outputOptions: string[]): Buffer {
  const outputPath = test.info().outputPath(name);
  const inputOptions = ['-v', 'error', '-y', '-f', 'lavfi', '-i', `testsrc2=size=${size}:rate=10`];
  execFileSync('ffmpeg', [...inputOptions, ...outputOptions, outputPath]);
  return readFileSync(outputPath);
}

export function createImageFile(size = '600x900'): TestFile {
  const buffer = renderTestPattern('image.jpg', size, ['-frames:v', '1']);
  return { name: 'image.jpg', mimeType: 'image/jpeg', buffer };
}

/** Chromium cannot play mpeg4, so the box must transcode such a file. */
export function createVideoFile(codec: 'libx264' | 'mpeg4' = 'libx264'): TestFile {
  const buffer = renderTestPattern('video.mp4', '320x180', ['-t', '4', '-c:v', codec]);
  return { name: 'video.mp4', mimeType: 'video/mp4', buffer };
}

/** Switches the preview's simulated network. The box stays reachable. */
export function setPhoneNetwork(page: Page, network: 'wifi' | 'cellular'): Promise<void> {
  return page.evaluate((value) => {
    localStorage.setItem('preview.network', value);
    dispatchEvent(new Event('online'));
  }, network);
}
