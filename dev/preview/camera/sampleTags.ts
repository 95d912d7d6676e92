interface TagLine {
  text: string;
  fontSize: number;
  /** The colour of a sticker behind the text. */
  stickerColor?: string;
}

/** A hang tag on a piece of fabric. */
export interface SampleTag {
  fabricColor: string;
  lines: TagLine[];
}

/** One tag for each recognition result: one price, two prices, a large price and none. */
export const SAMPLE_TAGS: SampleTag[] = [
  {
    fabricColor: '#2B3F58',
    lines: [
      { text: 'BASEBALL CAP', fontSize: 14 },
      { text: 'ONE SIZE · NAVY', fontSize: 10 },
      { text: '$20.00', fontSize: 42 },
    ],
  },
  {
    fabricColor: '#33506E',
    lines: [
      { text: 'DENIM JACKET', fontSize: 14 },
      { text: 'WAS $80.00', fontSize: 20 },
      { text: '$48.00', fontSize: 34, stickerColor: '#FFD166' },
    ],
  },
  {
    fabricColor: '#4A3B47',
    lines: [
      { text: 'LEATHER SUITCASE', fontSize: 14 },
      { text: 'STYLE 40817', fontSize: 10 },
      { text: '$1,299.99', fontSize: 28 },
    ],
  },
  {
    fabricColor: '#3C5247',
    lines: [
      { text: 'COTTON HOODIE', fontSize: 14 },
      { text: 'MACHINE WASH COLD', fontSize: 10 },
      { text: 'SIZE M', fontSize: 30 },
    ],
  },
];

// Tags are drawn in a space 630 units high, whose origin is the centre of the canvas.
const DRAWING_HEIGHT = 630;
const TAG_OUTLINE =
  'M-58-136H58L94-100V128Q94 138 84 138H-84Q-94 138-94 128V-100Z M7-112a7 7 0 1 0 0 .1Z';
const LINE_BASELINES = [-70, -42, 16];
const BARCODE_WIDTHS = [...'2112311213211412213112132114121321122311213211'].map(Number);
const INK_COLOR = '#1B1F1D';

function drawFabric(context: CanvasRenderingContext2D, color: string): void {
  context.fillStyle = color;
  context.fillRect(-500, -1000, 1000, 2000);
  context.strokeStyle = '#FFFFFF0D';
  for (let x = -1200; x < 1200; x += 9) {
    context.stroke(new Path2D(`M${x} -1000l700 2000`));
  }
  context.strokeStyle = '#C98A3C99';
  context.lineWidth = 2;
  context.setLineDash([8, 7]);
  context.stroke(new Path2D('M-50-600Q-140-100-120 600M-38-600Q-128-100-108 600'));
  context.setLineDash([]);
}

function drawBarcode(context: CanvasRenderingContext2D): void {
  let x = -68;
  BARCODE_WIDTHS.forEach((width, index) => {
    if (index % 2 === 0) {
      context.fillRect(x, 58, width * 1.65, 46);
    }
    x += width * 1.65;
  });
  context.font = '9px JetBrainsMono-Medium, monospace';
  context.fillText('0 48213 77502 6', 0, 120);
}

/** Draws `tag` over the whole canvas of `context`. */
export function drawSampleTag(context: CanvasRenderingContext2D, tag: SampleTag): void {
  const { width, height } = context.canvas;
  context.reset();
  context.translate(width / 2, height / 2);
  context.scale(height / DRAWING_HEIGHT, height / DRAWING_HEIGHT);
  drawFabric(context, tag.fabricColor);

  context.rotate(-0.06);
  context.fillStyle = '#F7F2E8';
  context.fill(new Path2D(TAG_OUTLINE), 'evenodd');
  context.strokeStyle = '#E4DCCB';
  context.stroke(new Path2D('M0-118C0-200 50-240 30-600'));

  context.textAlign = 'center';
  tag.lines.forEach(({ text, fontSize, stickerColor }, index) => {
    const baseline = LINE_BASELINES[index] ?? 0;
    if (stickerColor) {
      context.fillStyle = stickerColor;
      context.fillRect(-76, baseline - 38, 152, 52);
    }
    context.fillStyle = INK_COLOR;
    context.font = `${fontSize}px BricolageGrotesque-Bold, sans-serif`;
    context.fillText(text, 0, baseline);
  });
  drawBarcode(context);
}
