import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from "expo-speech";
import { AppState, Platform, type NativeEventSubscription } from "react-native";
import { createStore } from "zustand";

import { SECOND } from "@/domain/time";
import { waitAtMost } from "@/services/scheduling";

import type { Passage } from "./passages";

/** A browser without any voice never answers the request for its voices. */
const VOICE_LIST_TIMEOUT = 3 * SECOND;

interface NarratorState {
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
 *
 * A phone pauses when the application enters the background. expo-speech sets no playback audio
 * session on iOS and starts no foreground service on Android, so the system would cut speech off.
 */
export function createNarrator(passages: Passage[], language: string, startIndex: number) {
  const state = createStore<NarratorState>(() => ({ status: "paused", passageIndex: startIndex }));
  let voiceOptions: Awaited<ReturnType<typeof findVoiceOptions>> = null;
  let rate = 1;
  let characterIndex = 0;
  /** Increases with each interruption, so that events of an earlier utterance are ignored. */
  let generation = 0;
  let appStateSubscription: NativeEventSubscription | null = null;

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
      // The current utterance is stopped only by the system or by another application.
      onStopped: () => {
        if (isCurrent()) pause();
      },
      onError: () => {
        if (isCurrent()) state.setState({ status: "failed" });
      },
    });
  }

  async function play(): Promise<void> {
    const startGeneration = ++generation;
    state.setState({ status: "playing" });
    appStateSubscription ??= AppState.addEventListener("change", pauseInBackground);
    try {
      await stop();
      voiceOptions ??= await findVoiceOptions(language);
      if (generation !== startGeneration) return;
      if (voiceOptions) speakPassage();
      else state.setState({ status: "noVoice" });
    } catch {
      if (generation === startGeneration) state.setState({ status: "failed" });
    }
  }

  function pause(): void {
    generation++;
    appStateSubscription?.remove();
    appStateSubscription = null;
    state.setState({ status: "paused" });
    void stop();
  }

  function pauseInBackground(appState: string): void {
    const isSuspending = appState === "background" && Platform.OS !== "web";
    if (isSuspending && state.getState().status === "playing") pause();
  }

  function restartIfPlaying(): void {
    if (state.getState().status === "playing") void play();
  }

  return {
    state,
    play,
    pause,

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
