:root {
  color-scheme: light dark;
  font:
    13px/1.35 system-ui,
    sans-serif;
  --line: light-dark(#c9c9d3, #44465a);
  --card: light-dark(#fff, #282a38);
  --accent: #4338ca;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: light-dark(#e9e9ef, #191a23);
  color: light-dark(#25252f, #e6e6ee);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  padding: 10px 20px;
  background: var(--card);
  border-bottom: 1px solid var(--line);
}
header p {
  flex: 1;
}
h1 {
  font-size: 17px;
}
h2 {
  font-size: 15px;
}
h2 small {
  font-weight: 400;
}
h3 {
  font-size: 13px;
  margin-top: 4px;
}
main {
  display: flex;
  gap: 24px;
  width: max-content;
  margin: auto;
  padding: 20px;
}
section {
  display: flex;
  gap: 12px;
  align-items: start;
}
iframe {
  box-sizing: content-box;
  border: 8px solid #15151c;
  border-radius: 28px;
  background: var(--card);
}
aside {
  display: flex;
  flex-direction: column;
  gap: 7px;
  width: 216px;
}
button,
input,
select,
textarea {
  min-width: 0;
  padding: 5px 8px;
  font: inherit;
  color: inherit;
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 7px;
}
button {
  cursor: pointer;
  font-weight: 600;
}
button:disabled {
  opacity: 0.6;
}
button.filled {
  color: #fff;
  background: var(--accent);
  border-color: var(--accent);
}
textarea {
  resize: vertical;
}
output {
  min-height: 18px;
  font-weight: 700;
}
label,
.row,
.choice {
  display: flex;
  gap: 6px;
  align-items: center;
}
.field {
  flex-direction: column;
  gap: 2px;
  align-items: stretch;
}
.row > *,
.choice select {
  flex: 1;
  white-space: nowrap;
}
.row > button {
  min-width: fit-content;
}
summary {
  cursor: pointer;
}
details > :not(summary) {
  margin-top: 5px;
}
.prompt {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 10px;
  background: var(--card);
  border: 2px solid var(--accent);
  border-radius: 12px;
}
.prompt p {
  width: 100%;
  font-weight: 700;
}
.handoff {
  overflow-wrap: anywhere;
}
ul {
  display: grid;
  gap: 6px;
  max-height: 320px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
li button {
  width: 100%;
  font-weight: 400;
  text-align: left;
  overflow-wrap: anywhere;
  border-radius: 12px;
}
li b {
  display: block;
}

/* Three phones and their panels fit a laptop's screen. */
@media (width < 1960px) {
  main:has(section:nth-child(3)) {
    zoom: 0.85;
  }
}
@media (width < 1670px) {
  main:has(section:nth-child(3)) {
    zoom: 0.73;
  }
}
