export type Credit = { name: string; terms: string; url: string };

/** Names and licence identifiers are proper nouns, so they are not translated. */
export const CREDITS = {
  dictionaries: [],
  voices: [
    { name: "eSpeak NG", terms: "GPL-3.0-or-later", url: "https://github.com/espeak-ng/espeak-ng" },
    {
      name: "PocketSphinx",
      terms: "Carnegie Mellon University · BSD-2-Clause",
      url: "https://github.com/cmusphinx/pocketsphinx",
    },
    {
      name: "Flite",
      terms: "Carnegie Mellon University · BSD-style",
      url: "https://github.com/festvox/flite",
    },
    {
      name: "SVOX Pico",
      terms: "SVOX AG · Apache-2.0",
      url: "https://android.googlesource.com/platform/external/svox",
    },
  ],
  fonts: [
    { name: "Inter", terms: "The Inter Project Authors · OFL-1.1", url: "https://rsms.me/inter/" },
    {
      name: "Charis SIL",
      terms: "SIL International · OFL-1.1",
      url: "https://software.sil.org/charis/",
    },
    { name: "Ionicons", terms: "Ionic · MIT", url: "https://ionic.io/ionicons" },
  ],
} satisfies Record<string, Credit[]>;
