import { createPrintedPage } from '@/dev/testing/printed-page';
import { createRecognizerFixture } from '@/dev/testing/recognizer-fixture';

const BODY = [
  'The river rose during the night and covered',
  'the lower meadow, so the cattle were moved',
  'to the hill behind the church before morning.',
];
const LEFT_COLUMN = [
  'The river rose during the',
  'night and covered all of',
  'the lower meadow, so the',
  'cattle were moved to the',
  'hill behind the church and',
  'stayed there for a week.',
];
const RIGHT_COLUMN = [
  'When the water went down',
  'the farmers found a boat',
  'resting in the orchard with',
  'both oars still inside, and',
  'nobody from the village',
  'ever came to claim them.',
];

let fixture;
beforeAll(async () => {
  fixture = await createRecognizerFixture();
});

function recognizePage(print) {
  const page = createPrintedPage({ width: 900, height: 700 });
  print(page);
  return fixture.recognize(page.encodePng());
}

function printColumns(page, { y = 150, rightOffset = 0 } = {}) {
  page.printLines(LEFT_COLUMN, { x: 70, y, fontSize: 28 });
  page.printLines(RIGHT_COLUMN, { x: 455, y: y + rightOffset, fontSize: 28 });
}

/** Draws overlapping discs and strokes in a fixed pseudo-random pattern. */
function drawPicture({ context }, { x, y, width, height }) {
  let seed = 1;
  const getRandom = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
  for (let index = 0; index < 900; index++) {
    context.fillStyle = context.strokeStyle = `hsl(30, 20%, ${Math.round(100 * getRandom())}%)`;
    context.lineWidth = 3;
    context.beginPath();
    context.arc(x + width * getRandom(), y + height * getRandom(), 3 + 14 * getRandom(), 0, 7 * getRandom());
    if (index % 2) context.fill();
    else context.stroke();
  }
}

describe('reading order', () => {
  it.each([0, 18])('reads two columns in turn when their baselines differ by %d px', async (rightOffset) => {
    const { lines } = await recognizePage((page) => printColumns(page, { rightOffset }));

    expect(lines).toEqual([...LEFT_COLUMN, ...RIGHT_COLUMN]);
  });

  it('keeps a short word after a wide space in its column', async () => {
    const { lines } = await recognizePage((page) => {
      page.printLines(LEFT_COLUMN.with(2, 'the lower meadow,'), { x: 70, y: 150, fontSize: 28 });
      page.printLines(['', '', 'he'], { x: 385, y: 150, fontSize: 28 });
      page.printLines(RIGHT_COLUMN, { x: 455, y: 150, fontSize: 28 });
    });

    expect(lines).toEqual([...LEFT_COLUMN.with(2, 'the lower meadow, he'), ...RIGHT_COLUMN]);
  });

  it('reads a heading before the columns, and a footnote after them', async () => {
    const footnote = 'The parish records give the height of the flood as eleven feet above the ford.';
    const { lines } = await recognizePage((page) => {
      page.printLines(['The Great Flood'], { x: 240, y: 100, fontSize: 52 });
      printColumns(page, { y: 190 });
      page.context.fillRect(70, 470, 250, 2);
      page.printLines([footnote], { x: 70, y: 510, fontSize: 20 });
    });

    expect(lines).toEqual(['The Great Flood', ...LEFT_COLUMN, ...RIGHT_COLUMN, footnote]);
  });

  it('joins a running header and its page number, also above two columns', async () => {
    const { lines } = await recognizePage((page) => {
      page.printLines(['24'], { x: 70, y: 70, fontSize: 24 });
      page.printLines(['THE RIVER'], { x: 660, y: 70, fontSize: 24 });
      printColumns(page);
    });

    expect(lines).toEqual(['24 THE RIVER', ...LEFT_COLUMN, ...RIGHT_COLUMN]);
  });

  it('reads a table of contents row by row', async () => {
    const { lines } = await recognizePage((page) => {
      page.printLines(['The Lower Meadow', 'A Boat in the Orchard', 'After the Flood'], { x: 70, y: 100 });
      page.printLines(['9', '27', '48'], { x: 760, y: 100 });
    });

    expect(lines).toEqual(['The Lower Meadow 9', 'A Boat in the Orchard 27', 'After the Flood 48']);
  });

  it('reads skewed columns', async () => {
    const { lines } = await recognizePage((page) => {
      page.context.rotate((3 * Math.PI) / 180);
      printColumns(page);
    });

    expect(lines).toEqual([...LEFT_COLUMN, ...RIGHT_COLUMN]);
  });
});

describe('lines', () => {
  it('reads a heading of five times the body size', async () => {
    const { lines } = await recognizePage((page) => {
      page.printLines(['Harvest'], { x: 70, y: 200, fontSize: 160 });
      page.printLines(BODY, { x: 70, y: 320 });
    });

    expect(lines).toEqual(['Harvest', ...BODY]);
  });

  it('reads a page number of one digit', async () => {
    const { lines } = await recognizePage((page) => {
      page.printLines(BODY, { x: 70, y: 100 });
      page.printLines(['7'], { x: 440, y: 640, fontSize: 26 });
    });

    expect(lines).toEqual([...BODY, '7']);
  });

  it('keeps a last line of one short word', async () => {
    const { lines } = await recognizePage((page) => page.printLines([...BODY, 'soon.'], { x: 70, y: 100 }));

    expect(lines).toEqual([...BODY, 'soon.']);
  });

  it('joins a drop cap to its word', async () => {
    const { text } = await recognizePage((page) => {
      page.printLines(['T'], { x: 70, y: 148, fontSize: 102 });
      page.printLines([BODY[0].slice(1), BODY[1]], { x: 146, y: 100 });
      page.printLines([BODY[2]], { x: 70, y: 196 });
    });

    expect(text).toBe(BODY.join('\n'));
  });

  it('follows lines that bend towards the spine', async () => {
    const { lines } = await recognizePage(({ context }) => {
      const flatPage = createPrintedPage({ width: 900, height: 700 });
      flatPage.printLines(BODY, { x: 70, y: 100 });
      for (let x = 0; x < 900; x += 4)
        context.drawImage(flatPage.context.canvas, x, 0, 4, 300, x, 60 * (x / 900) ** 3, 4, 300);
    });

    expect(lines).toEqual(BODY);
  });

  it('reads light text on a dark panel', async () => {
    const { lines } = await recognizePage((page) => {
      page.printLines(BODY, { x: 70, y: 100 });
      page.context.fillRect(50, 260, 800, 200);
      page.printLines(BODY, { x: 70, y: 320, color: 'white' });
    });

    expect(lines).toEqual([...BODY, ...BODY]);
  });

  it('reads coloured text on shaded paper', async () => {
    const { lines } = await recognizePage((page) => {
      const paper = page.context.createLinearGradient(0, 0, 900, 0);
      paper.addColorStop(0, '#f0e0b8');
      paper.addColorStop(1, '#887858');
      page.context.fillStyle = paper;
      page.context.fillRect(0, 0, 900, 700);
      page.printLines(BODY, { x: 70, y: 100, color: '#802020' });
    });

    expect(lines).toEqual(BODY);
  });

  it('places each word within 3 px of its print', async () => {
    let measureWidth;
    const { blocks } = await recognizePage((page) => {
      page.printLines(BODY, { x: 70, y: 100 });
      measureWidth = (text) => page.context.measureText(text).width;
    });

    const errors = BODY[0].split(' ').flatMap((text, index, words) => {
      const right = 70 + measureWidth(words.slice(0, index + 1).join(' '));
      const { x, width } = blocks[0].words[index];
      return [Math.abs(900 * x - (right - measureWidth(text))), Math.abs(900 * (x + width) - right)];
    });
    expect(Math.max(...errors)).toBeLessThan(3);
  });
});

describe('a JPEG of the size of a scanned page', () => {
  function recognizeScannedPage(print) {
    const page = createPrintedPage({ width: 1131, height: 1600 });
    print(page);
    return fixture.recognize(page.encodeJpeg());
  }

  it.each([0, 1, 2, 3, 4, 5])('has its thin page number read %i px from the centre', async (offset) => {
    const { lines } = await recognizeScannedPage((page) => {
      page.printLines(BODY, { x: 70, y: 100 });
      page.printLines(['1'], { x: 565 + offset, y: 1500, fontSize: 26 });
    });

    expect(lines).toEqual([...BODY, '1']);
  });

  it('has its footnote read', async () => {
    const { lines } = await recognizeScannedPage((page) => {
      page.printLines(BODY, { x: 70, y: 100 });
      page.printLines(BODY, { x: 70, y: 1400, fontSize: 18 });
    });

    expect(lines).toEqual([...BODY, ...BODY]);
  });

  it('has its light text on a dark panel read', async () => {
    const { lines } = await recognizeScannedPage((page) => {
      page.context.fillStyle = 'black';
      page.context.fillRect(280, 1260, 800, 200);
      page.printLines(BODY, { x: 300, y: 1320, color: 'white' });
    });

    expect(lines).toEqual(BODY);
  });

  it('has a line located within 3 px of its print', async () => {
    const { blocks } = await recognizeScannedPage((page) => page.printLines(BODY, { x: 300, y: 1320 }));

    expect(Math.abs(1131 * blocks[0].words[0].x - 300)).toBeLessThan(3);
  });
});

describe('pages without text', () => {
  it('reads only the caption of a picture', async () => {
    const { lines } = await recognizePage((page) => {
      drawPicture(page, { x: 100, y: 60, width: 700, height: 440 });
      page.printLines(['The meadow in spring'], { x: 330, y: 570, fontSize: 22 });
    });

    expect(lines).toEqual(['The meadow in spring']);
  });

  it('reads nothing in a picture that fills the page', async () => {
    const result = await recognizePage((page) => drawPicture(page, { x: 0, y: 0, width: 900, height: 700 }));

    expect(result).toMatchObject({ blocks: [], confidence: 1 });
  });

  it('reads nothing on ruled paper', async () => {
    const result = await recognizePage(({ context }) => {
      context.fillStyle = 'black';
      context.rotate(0.02);
      for (let y = 60; y < 660; y += 40) context.fillRect(40, y, 820, 3);
    });

    expect(result).toMatchObject({ blocks: [], confidence: 1 });
  });

  it('reads nothing in a vertical rule', async () => {
    const { blocks } = await recognizePage(({ context }) => {
      context.fillStyle = 'black';
      context.fillRect(450, 100, 2, 500);
    });

    expect(blocks).toEqual([]);
  });

  it('reads nothing in a halftone screen', async () => {
    const result = await recognizePage(({ context }) => {
      context.fillStyle = 'black';
      for (let y = 100; y < 300; y += 7) for (let x = 20; x < 880; x += 7) context.fillRect(x, y, 4, 4);
    });

    expect(result).toMatchObject({ blocks: [], confidence: 1 });
  });

  it('ignores text that shows through from the other side', async () => {
    const result = await recognizePage((page) => page.printLines(BODY, { x: 70, y: 100, color: '#dddddd' }));

    expect(result).toMatchObject({ blocks: [], confidence: 1 });
  });
});

describe('paragraphs', () => {
  const paragraph = BODY.join('\n');

  it('starts one at an indented line', async () => {
    const { text } = await recognizePage((page) =>
      page.printLines([...BODY, `     ${BODY[0]}`, ...BODY.slice(1)], { x: 70, y: 100 }),
    );

    expect(text).toBe(`${paragraph}\n\n${paragraph}`);
  });

  it('starts one after a vertical space', async () => {
    const { text } = await recognizePage((page) =>
      page.printLines([...BODY, '', ...BODY], { x: 70, y: 100 }),
    );

    expect(text).toBe(`${paragraph}\n\n${paragraph}`);
  });

  it('starts none where a space for a picture interrupts a sentence', async () => {
    const [firstLine, secondLine, lastLine] = BODY;
    const lines = [firstLine, secondLine, secondLine, '', '', secondLine, lastLine];

    const { text } = await recognizePage((page) => page.printLines(lines, { x: 70, y: 100 }));

    expect(text).toBe(lines.filter(Boolean).join('\n'));
  });

  it('starts none at a hanging indent', async () => {
    const { text } = await recognizePage((page) =>
      page.printLines([BODY[0], `     ${BODY[1]}`, `     ${BODY[2]}`], { x: 70, y: 100 }),
    );

    expect(text).toBe(paragraph);
  });

  it('continues one into the next column', async () => {
    const { blocks } = await recognizePage((page) => printColumns(page));

    expect(blocks[LEFT_COLUMN.length].startsParagraph).toBe(false);
  });
});
