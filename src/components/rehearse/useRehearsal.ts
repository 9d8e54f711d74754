import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";

import type { TermSummary } from "@/data/generated";
import { useTermLookup } from "@/data/termQueries";
import type { Accent, TargetLanguage } from "@/domain/languages";
import {
  type EditablePick,
  listSelectedTerms,
  selectMostPicks,
} from "@/domain/script/pickSelection";
import { pickTerms } from "@/domain/script/pickTerms";
import { Vocabulary } from "@/domain/script/vocabulary";
import { useCommonWords } from "@/hooks/useCommonWords";
import { useQuota } from "@/hooks/useQuota";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useDefaultAccent, useSetting } from "@/hooks/useSettings";

type Step = "script" | "picks" | "results";

type StepAction = { run: () => void; isPending: boolean; isError: boolean };

export type Rehearsal = {
  lang: TargetLanguage;
  accent: Accent | undefined;
  isLocked: boolean;
  step: Step;
  goToPreviousStep: () => void;
  script: string;
  setScript: (script: string) => void;
  picking: StepAction;
  picks: EditablePick[];
  setPicks: (picks: EditablePick[]) => void;
  lookup: StepAction;
  summaries: TermSummary[];
};

/** Holds the state of all three steps, so that going back loses no text, edit or search. */
export function useRehearsal(): Rehearsal {
  const lookUpTerms = useTermLookup();
  const lang = useSetting("targetLang");
  const accent = useDefaultAccent(lang);
  const isLocked = useQuota().isToolLocked("practice");
  const { requireProTool, requireSearch, recordSearch } = useQuotaGate();
  const loadCommonWords = useCommonWords(lang, !isLocked);
  const [step, setStep] = useState<Step>("script");
  const [script, setScript] = useState("");
  const [picks, setPicks] = useState<EditablePick[]>([]);
  // `isPending` is stale for the second tap of a double tap, which would use a second search.
  const isLookupPendingRef = useRef(false);

  const picking = useMutation({
    mutationFn: async (text: string) =>
      pickTerms(text, new Vocabulary(await loadCommonWords(), lang)),
    onSuccess: (foundPicks) => {
      setPicks(selectMostPicks(foundPicks));
      setStep("picks");
    },
  });

  const lookup = useMutation({
    mutationFn: (terms: string[]) => lookUpTerms({ terms, lang, accent }),
    onSuccess: () => {
      recordSearch();
      // The user may have gone back to the script while the request was pending.
      setStep((currentStep) => (currentStep === "picks" ? "results" : currentStep));
    },
    onSettled: () => {
      isLookupPendingRef.current = false;
    },
  });

  function findWords() {
    if (picking.isSuccess && picking.variables === script) return setStep("picks");
    requireProTool("practice", () => picking.mutate(script));
  }

  function lookUpSelection() {
    const terms = listSelectedTerms(picks);
    const isUnchanged = lookup.isSuccess && lookup.variables.join("\n") === terms.join("\n");
    if (isUnchanged) return setStep("results");
    if (isLookupPendingRef.current) return;
    requireProTool("practice", () =>
      requireSearch(() => {
        isLookupPendingRef.current = true;
        lookup.mutate(terms);
      }),
    );
  }

  return {
    lang,
    accent,
    isLocked,
    step,
    goToPreviousStep: () => setStep(step === "results" ? "picks" : "script"),
    script,
    setScript,
    picking: { run: findWords, isPending: picking.isPending, isError: picking.isError },
    picks,
    setPicks,
    lookup: { run: lookUpSelection, isPending: lookup.isPending, isError: lookup.isError },
    summaries: lookup.data ?? [],
  };
}
