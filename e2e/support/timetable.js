const SERIES = ['GT3', 'GT4', 'Formula 4', 'Porsche Cup', 'TCR'];
const ROUNDS_BY_DAY = {
  'Friday 7 May': ['Free Practice 1', 'Free Practice 2', 'Qualifying 1'],
  'Saturday 8 May': ['Qualifying 2', 'Race 1', 'Race 2'],
  'Sunday 9 May': ['Warm-up', 'Race 3'],
};

function formatClock(minutes) {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Five series with eight half-hour sessions each, 40 minutes apart from 08:00 on each day. */
export const WEEKEND_TIMETABLE = Object.entries(ROUNDS_BY_DAY)
  .flatMap(([heading, rounds]) => [
    heading,
    ...rounds
      .flatMap(round => SERIES.map(series => `${series} ${round}`))
      .map((title, index) => {
        const startMinutes = 8 * 60 + index * 40;
        return `${formatClock(startMinutes)} – ${formatClock(startMinutes + 30)} ${title}`;
      }),
  ])
  .join('\n');

export async function previewTimetable(page, text) {
  await page.getByRole('textbox', { name: 'Timetable text' }).fill(text);
  await page.getByRole('button', { name: 'Preview' }).click();
}
