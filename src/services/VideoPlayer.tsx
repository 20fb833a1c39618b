import { useVideoPlayer, VideoView } from 'expo-video';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from '../theme';

export interface VideoPlayerProps {
  uri: string;
  headers?: Record<string, string>;
}

/** A paused video with the system's controls. It fills its parent. */
export type VideoPlayerComponent = ComponentType<VideoPlayerProps>;

export function VideoPlayer({ uri, headers }: VideoPlayerProps) {
  const player = useVideoPlayer({ uri, headers });
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', backgroundColor: THEMES.dark.colors.background },
});
