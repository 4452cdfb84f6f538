html {
  font:
    17px system-ui,
    sans-serif;
  /* Follows the phone's text size. */
  font: -apple-system-body;
  background: var(--page);
  color: var(--body);
}

* {
  margin: 0;
}

body {
  font: inherit;
}

main,
section,
ul,
.advice {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

main {
  gap: 20px;
  max-width: 480px;
  margin: auto;
  padding: 24px 20px;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.brand,
h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 800;
}

.brand,
h1,
#site,
.advice {
  color: var(--heading);
}

.brand img {
  width: 40px;
  border-radius: 11px;
}

h1 {
  font-size: 1.53rem;
  font-weight: 800;
  line-height: 1.2;
}

section {
  gap: 12px;
  padding: 16px;
  border: 2px solid var(--danger);
  border-radius: 16px;
  background: var(--card);
}

h2 {
  font-size: 1.3rem;
  color: var(--danger);
}

svg {
  flex: none;
  width: 28px;
  padding: 10px;
  border-radius: 14px;
  background: var(--dangerTint);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#site,
#realSite {
  font-size: 1.06rem;
  font-weight: 700;
}

ul {
  gap: 8px;
  padding-inline-start: 1.2em;
}

.advice {
  gap: 4px;
  padding: 12px;
  border-radius: 12px;
  background: var(--inset);
}

p:empty {
  display: none;
}

.caption {
  font-size: 0.82rem;
  color: var(--secondary);
}

#mistake {
  text-align: center;
}

button {
  min-height: 52px;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--onAccent);
  font: inherit;
  font-weight: 700;
}

button:active {
  opacity: 0.85;
}
