import { Fragment, useEffect } from 'react';

import type { Schemas } from '@core/api/types';

import { isReloadRequired } from './api/synchronization';
import { useBoxTime } from './hooks/useBoxTime';
import { usePreviewCapture } from './hooks/usePreviewCapture';
import { useRotation } from './hooks/useRotation';
import { TV_TEXT } from './locales/text';
import { useAnnouncementSlides } from './slides/useAnnouncementSlides';
import { Backdrop } from './themes/Backdrop';

export function Board({ box }: { box: Schemas['BoxResponse'] }) {
  const now = useBoxTime();
  const slide = useRotation(useAnnouncementSlides(now));
  const title = slide?.title ?? TV_TEXT[box.tvLang].welcome;
  usePreviewCapture(title, `${box.version}:${slide?.key}`);
  useEffect(() => {
    if (isReloadRequired()) location.reload();
  }, [now]);
  return (
    <Backdrop>
      <Fragment key={slide?.key}>{slide?.content ?? <h1>{title}</h1>}</Fragment>
    </Backdrop>
  );
}
