import { loadFonts } from './loadFonts';

const MAX_PHONE_WIDTH = 600;

// A wide window shows a frame, whose iframe loads this page again at a phone's width.
async function startPage(): Promise<void> {
  await loadFonts();
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    const { renderDesktop } = await import('./desktop/renderDesktop');
    renderDesktop();
  } else {
    const { renderPhone } = await import('./device/renderPhone');
    renderPhone();
  }
}

startPage().catch(reportError);
