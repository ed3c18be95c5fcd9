import { readPageData } from '../pageData';
import { renderPage } from '../renderPage';
import { NotFoundPage } from '../views/NotFoundPage';
import { ProjectorPage } from '../views/ProjectorPage';

/** Keeps the screen on. The API exists only on HTTPS, and the browser releases the lock on a hidden tab. */
function requestWakeLock(): void {
  if ('wakeLock' in navigator && !document.hidden) navigator.wakeLock.request().catch(console.warn);
}

const pageData = readPageData();
renderPage(pageData ? <ProjectorPage {...pageData} /> : <NotFoundPage />);
requestWakeLock();
document.addEventListener('visibilitychange', requestWakeLock);
