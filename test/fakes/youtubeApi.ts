/** Runs in the page: the documented part of YouTube's iframe API, with a time that tests set. */
function install() {
  const PlayerState = { UNSTARTED: -1, ENDED: 0, PLAYING: 1, PAUSED: 2 };

  class Player {
    seconds = 0;
    rate = 1;
    state = PlayerState.UNSTARTED;

    constructor(_element, options) {
      this.options = options;
      globalThis.player = this;
      setTimeout(() => this.emit('onReady'));
    }

    emit = (name, data) => this.options.events[name]?.({ target: this, data });
    enter = state => this.emit('onStateChange', (this.state = state));
    getCurrentTime = () => this.seconds;
    getPlayerState = () => this.state;
    playVideo = () => this.enter(PlayerState.PLAYING);
    pauseVideo = () => this.enter(PlayerState.PAUSED);
    seekTo = seconds => (this.seconds = seconds);
    setPlaybackRate = rate => this.emit('onPlaybackRateChange', (this.rate = rate));
    destroy = () => delete globalThis.player;
  }

  globalThis.YT = { Player, PlayerState };
  globalThis.onYouTubeIframeAPIReady();
}

/** Answers the page's request for the API. The page's player is then `globalThis.player`. */
export const fakeYouTube = page =>
  page.route('https://www.youtube.com/iframe_api', route =>
    route.fulfill({ contentType: 'text/javascript', body: `(${install})()` }),
  );
