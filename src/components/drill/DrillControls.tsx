import { memo } from "react";
import { useStore } from "zustand";

import { SegmentedControl } from "@/components/common/SegmentedControl";
import { PlayButton } from "@/components/question/PlayButton";
import { PlayerControls } from "@/components/question/PlayerControls";
import { SPEEDS } from "@/data/settings";
import { useIsClipPlaying } from "@/hooks/useIsClipPlaying";
import { useServices } from "@/hooks/useServices";
import type { DrillRun } from "@/services/drillRun";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { formatSpeed } from "@/utils/formatting";

type Props = { run: DrillRun; playerColor: string; promptText: string | null };

const { shade, text } = ON_PLAYER_COLORS;

export const DrillControls = memo(function DrillControls({ run, playerColor, promptText }: Props) {
  const speed = useStore(run.state, (state) => state.speed);
  return (
    <PlayerControls
      promptText={promptText}
      replay={{ label: "Replay", onPress: run.play }}
      center={<PlayToggle color={playerColor} onPlay={run.play} />}
      footer={
        <SegmentedControl
          label="Speed"
          values={SPEEDS}
          selectedValue={speed}
          onSelect={run.setSpeed}
          formatValue={formatSpeed}
          appearance={{ track: shade, text, selection: text, selectedText: playerColor, radius: 22 }}
        />
      }
    />
  );
});

function PlayToggle({ color, onPlay }: { color: string; onPlay: () => void }) {
  const { clipPlayer } = useServices();
  const isPlaying = useIsClipPlaying();
  return <PlayButton color={color} isPlaying={isPlaying} onPress={isPlaying ? clipPlayer.stop : onPlay} />;
}
