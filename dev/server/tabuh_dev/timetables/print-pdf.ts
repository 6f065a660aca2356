/** Prints an HTML file: tsx print-pdf.ts HTML_PATH PDF_PATH */

import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../../box/browser';

async function printPdf(htmlPath: string, pdfPath: string): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.goto(pathToFileURL(htmlPath).href);
    await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

const [htmlPath, pdfPath] = process.argv.slice(2);
if (!htmlPath || !pdfPath) throw new Error('Expected the arguments HTML_PATH and PDF_PATH.');
void printPdf(htmlPath, pdfPath);
