import { isolateLeftToRight } from '@core/text/direction';

const MEGABYTE = 1_000_000;

/** Formats '12:05', or '1:02:03' from one hour. */
export function formatDuration(seconds: number): string {
  const total = Math.round(seconds);
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  const pad = (value: number) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(total % 60)}`;
}

/** Formats '48 MB' or '1.2 GB', in decimal units as the phone's gallery does. */
export function formatFileSize(bytes: number): string {
  const megabytes = Math.ceil(bytes / MEGABYTE);
  return isolateLeftToRight(
    megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`,
  );
}
