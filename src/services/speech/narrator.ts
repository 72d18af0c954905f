import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from "expo-speech";
import { createStore } from "zustand";

import { SECOND } from "@/domain/time";
import { waitAtMost } from "@/services/scheduling";

import type { Passage } from "./passages";

/** A browser without any voice never answers the request for its voices. */
const VOICE_LIST_TIMEOUT = 3 * SECOND;

export interface NarratorState {
  status: "paused" | "playing" | "finished" | "noVoice" | "failed";
  passageIndex: number;
}

/** Returns the options that select a voice for `language`, or null when there is none. */
async function findVoiceOptions(language: string) {
  let voices: (Voice & Partial<WebVoice>)[] = [];
  const listing = getAvailableVoicesAsync().then((result) => (voices = result));
  await waitAtMost(listing, VOICE_LIST_TIMEOUT);
  const matches = voices.filter((voice) => voice.language.split(/[-_]/)[0] === language);
  if (matches.length === 0) return null;
  // A browser's network voices send the text to its vendor. Phones use the reader's own choice.
  const localVoices = matches.filter((voice) => voice.localService);
  const localVoice = localVoices.find((voice) => voice.isDefault) ?? localVoices[0];
  return { language, voice: localVoice?.identifier };
}

/**
 * Speaks `passages` one at a time. Android cannot pause speech, so on every platform a pause stops
 * it, and playing starts again at the last word that the engine reported.
 */
export function createNarrator(passages: Passage[], language: string, startIndex: number) {
  const state = createStore<NarratorState>(() => ({ status: "paused", passageIndex: startIndex }));
  let voiceOptions: Awaited<ReturnType<typeof findVoiceOptions>> = null;
  let rate = 1;
  let characterIndex = 0;
  /** Increases with each interruption, so that events of an earlier utterance are ignored. */
  let generation = 0;

  function speakPassage(): void {
    const { passageIndex } = state.getState();
    const passage = passages[passageIndex];
    if (!passage) return state.setState({ status: "finished" });
    const startGeneration = generation;
    const startCharacterIndex = characterIndex;
    const isCurrent = () => generation === startGeneration;
    speak(passage.text.slice(startCharacterIndex), {
      ...voiceOptions,
      rate,
      // With a session of its own, iOS speaks also while the ringer is silenced.
      useApplicationAudioSession: false,
      onBoundary: ({ charIndex }: { charIndex: number }) => {
        if (isCurrent()) characterIndex = startCharacterIndex + charIndex;
      },
      onDone: () => {
        if (!isCurrent()) return;
        characterIndex = 0;
        state.setState({ passageIndex: passageIndex + 1 });
        speakPassage();
      },
      onError: () => {
        if (isCurrent()) state.setState({ status: "failed" });
      },
    });
  }

  async function play(): Promise<void> {
    const startGeneration = ++generation;
    state.setState({ status: "playing" });
    try {
      await stop();
      voiceOptions ??= await findVoiceOptions(language);
      if (generation !== startGeneration) return;
      if (voiceOptions) speakPassage();
      else state.setState({ status: "noVoice" });
    } catch {
      state.setState({ status: "failed" });
    }
  }

  function restartIfPlaying(): void {
    if (state.getState().status === "playing") void play();
  }

  return {
    state,
    play,

    pause(): void {
      generation++;
      state.setState({ status: "paused" });
      void stop();
    },

    skipPassages(count: number): void {
      characterIndex = 0;
      state.setState(({ passageIndex }) => ({
        passageIndex: Math.min(passages.length, Math.max(0, passageIndex + count)),
      }));
      restartIfPlaying();
    },

    setRate(nextRate: number): void {
      if (nextRate === rate) return;
      rate = nextRate;
      restartIfPlaying();
    },
  };
}
