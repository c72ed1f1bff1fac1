import { Command } from 'commander';

export const karaokeCommand = new Command('karaoke').description('노래방 신곡 목록을 다뤄요.');
