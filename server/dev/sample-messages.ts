import sharp from "sharp";

const HOUR_MS = 3_600_000;
const BOUNDARY = "sample-boundary";

const CHART_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
  <rect width="1200" height="630" fill="#f3e3c7"/>
  <circle cx="270" cy="170" r="84" fill="#fbf3e2"/>
  ${[120, 150, 140, 205, 250, 330, 400]
    .map(
      (height, index) =>
        `<rect x="${120 + index * 140}" y="${520 - height}" width="100" height="${height}" rx="6"
               fill="${index === 6 ? "#b5532a" : "#2f5f6b"}"/>`,
    )
    .join("")}
  <path d="M0 520 Q150 490 300 520 T600 520 T900 520 T1200 520 V630 H0Z" fill="#1f3f48"/>
</svg>`;

function renderNewsletter(sampleOrigin: string): string {
  const rows = [
    `<img src="cid:chart@tideline.example" width="600" height="315" alt="Ferry passengers by year, rising">`,
    `<p>Good morning. For twenty years the river ferry was the thing you took when the bridge was shut. Last year it carried <b>four million passengers</b>, more than the busiest bus line, and nobody at the transport office had planned for it.</p>
     <p>The boats are the same and so is the river. What changed is the timetable: a departure every ten minutes, all day, so that nobody has to look it up. People who never trusted a schedule turn out to trust a habit.</p>
     <h2>Three crossings, compared</h2>
     <table><tr><th>Crossing</th><th>Minutes</th><th>Passengers a day</th></tr>
       <tr><td>Old Market</td><td>7</td><td>5,900</td></tr>
       <tr><td>Salt Steps</td><td>11</td><td>3,400</td></tr>
       <tr><td>University</td><td>14</td><td>1,700</td></tr></table>
     <blockquote>We stopped selling a boat ride and started selling not having to wait.</blockquote>
     <p>The harbour master wants two more landings by the rainy season. The fish sellers at Salt Steps, whose morning trade has doubled, have offered to pay for the roof.</p>`,
    `<img src="${sampleOrigin}/images/harbour-3.jpg" width="600" alt="The landing at dawn">`,
    `<h2>Also this week</h2>
     <ul><li>The night market moves to the old tram depot on Friday.</li>
       <li>The library now lends umbrellas, and most of them come back.</li>
       <li>A school choir has recorded the new station announcements.</li></ul>
     <p>Until next week, from the upper deck.</p>`,
    `<p>You are receiving this email because you subscribed to The Tideline. <a href="https://tideline.example/unsubscribe">Unsubscribe</a></p>
     <img src="${sampleOrigin}/t/reader-1.gif" style="width:1px !important;height:1px !important">`,
  ];
  return `<html lang="en"><body>
    <div style="display:none;max-height:0">Preview: four million passengers and one good idea</div>
    <table role="presentation" width="100%"><tr><td align="center"><table role="presentation" width="600">
      ${rows.map((row) => `<tr><td>${row}</td></tr>`).join("\n")}
    </table></td></tr></table></body></html>`;
}

export interface SampleMessage {
  source: string;
  receivedAt: number;
}

function createMessage(ageHours: number, headers: string[], bodyLines: string[]): SampleMessage {
  const receivedAt = Date.now() - ageHours * HOUR_MS;
  const lines = [...headers, `Date: ${new Date(receivedAt).toUTCString()}`, "", ...bodyLines];
  return { source: lines.join("\r\n"), receivedAt };
}

/** Creates a newsletter, a personal message, and a login code that has List-Unsubscribe. */
export async function createSampleMessages(sampleOrigin: string): Promise<SampleMessage[]> {
  const chart = await sharp(Buffer.from(CHART_SVG)).png({ palette: true }).toBuffer();
  return [
    createMessage(
      5,
      [
        "From: The Tideline <letter@tideline.example>",
        "Subject: How a ten-minute timetable saved the river ferry",
        "Message-ID: <issue-112@tideline.example>",
        "List-Unsubscribe: <https://tideline.example/unsubscribe>",
        `Content-Type: multipart/related; boundary=${BOUNDARY}`,
      ],
      [
        `--${BOUNDARY}`,
        "Content-Type: text/html; charset=utf-8",
        "",
        renderNewsletter(sampleOrigin),
        `--${BOUNDARY}`,
        "Content-Type: image/png",
        "Content-ID: <chart@tideline.example>",
        "Content-Transfer-Encoding: base64",
        "",
        chart.toString("base64"),
        `--${BOUNDARY}--`,
      ],
    ),
    createMessage(
      3,
      [
        "From: Aunt Efua <efua@family.example>",
        "Subject: Lunch on Sunday?",
        "Message-ID: <lunch@family.example>",
      ],
      ["Come at one, and bring the big pot back."],
    ),
    createMessage(
      1,
      [
        "From: Parcelbox <hello@parcelbox.example>",
        "Subject: 482913 is your Parcelbox login code",
        "Message-ID: <code@parcelbox.example>",
        "List-Unsubscribe: <https://parcelbox.example/unsubscribe>",
      ],
      ["The code expires in ten minutes."],
    ),
  ];
}
