/// <reference types="youtube" />

declare global {
  interface Window {
    onYouTubeIframeAPIReady?(): void;
  }
}

let loading: Promise<void> | undefined;

/** Defines the global `YT`. After a failure, the next call tries again. */
export const loadYouTube = () =>
  (loading ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = 'https://www.youtube.com/iframe_api';
    script.onerror = () => {
      loading = undefined;
      reject(new Error('The YouTube player did not load.'));
    };
    window.onYouTubeIframeAPIReady = resolve;
    document.head.append(script);
  }));
