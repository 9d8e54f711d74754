// Renders both views of every phoneme into one HTML page, for comparison with the IPA chart.
// Usage: npx tsx dev/contact-sheet/renderContactSheet.ts OUTPUT_PATH [SYMBOL...]

import { writeFileSync } from "node:fs";

import { createElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";

import {
  DRAWINGS,
  getLayerAttributes,
  getLayerShape,
  type Drawing,
} from "@/components/lab/mouth/layers";
import { createMouthPose } from "@/domain/articulation/createMouthPose";
import type { Articulation } from "@/domain/articulation/types";

import phonemes from "../../test-fixtures/phonemes.json";

const STYLE = `
  body { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px; font: 18px serif; }
  figure { display: grid; grid-template-columns: 1fr 1fr; margin: 0; }
  figcaption { grid-column: span 2; }`;

function renderView({ viewBox, layers }: Drawing, articulation: Articulation): string {
  const pose = createMouthPose(articulation);
  const paths = layers.map((layer) =>
    createElement("path", {
      key: layer.name,
      ...getLayerAttributes(layer),
      ...getLayerShape(layer, pose),
    }),
  );
  return renderToStaticMarkup(createElement("svg", { viewBox }, paths));
}

function renderFigure(symbol: string, articulation: Articulation): string {
  const views = Object.values(DRAWINGS).map((view) => renderView(view, articulation));
  const caption = `/${symbol}/ ${articulation.place} ${articulation.manner}`;
  return `<figure>${views.join("")}<figcaption>${caption}</figcaption></figure>`;
}

function renderContactSheet(symbols: string[]): string {
  const figures = Object.entries(phonemes as Record<string, Articulation[]>)
    .filter(([symbol]) => symbols.length === 0 || symbols.includes(symbol))
    .flatMap(([symbol, poses]) => poses.map((pose) => renderFigure(symbol, pose)));
  return `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>${figures.join("")}`;
}

const [outputPath = "contact-sheet.html", ...symbols] = process.argv.slice(2);
writeFileSync(outputPath, renderContactSheet(symbols));
