@import '@fontsource/noto-sans/latin-400.css';
@import '@fontsource/noto-sans/latin-600.css';
@import '@fontsource/noto-sans-arabic/arabic-400.css';
@import '@fontsource/noto-sans-bengali/bengali-400.css';
@import '@fontsource/noto-sans-malayalam/malayalam-400.css';
@import './fields.css';
@import './inbox.css';

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
:root {
  color-scheme: light dark;
  --phone-height: clamp(560px, 100vh - 128px, 796px);
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    14px/1.5 'Noto Sans',
    'Noto Sans Arabic',
    'Noto Sans Bengali',
    'Noto Sans Malayalam',
    sans-serif;
}
h1,
h2,
strong {
  font-weight: 600;
}
ol {
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 24px;
  min-height: 60px;
  padding: 8px max(16px, 50% - 734px);
  background: var(--window);
  color: var(--indicator);
  h1 {
    font-size: 17px;
    line-height: 1.25;
  }
  small {
    display: block;
    font-size: 13px;
    font-weight: 400;
  }
  ol {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 16px;
  }
  li {
    display: flex;
    align-items: center;
    gap: 8px;
    counter-increment: step;
  }
  li::before {
    content: counter(step);
    flex: none;
    width: 22px;
    border: 1px solid;
    border-radius: 50%;
    font-size: 12px;
    font-weight: 600;
    line-height: 22px;
    text-align: center;
  }
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 12px;
  max-width: 1500px;
  margin: auto;
  padding: 0 16px 16px;
}
.bar {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 52px;
  h2 {
    flex: 1;
    font-size: 16px;
  }
}
.plate {
  border: 1px solid var(--edge);
  border-radius: 6px;
  background: var(--plate);
  > * {
    padding: 12px;
  }
  > * + * {
    border-top: 1px solid var(--edge);
  }
}
.panel {
  flex: 1 1 220px;
  min-width: 0;
  max-width: 376px;
}

.phone {
  width: 376px;
}
.bezel {
  position: relative;
  height: var(--phone-height);
  padding: 8px;
  border-radius: 22px;
  background: light-dark(var(--quiet), var(--edge));
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 14px;
    background: var(--ground);
  }
}
.notice {
  position: absolute;
  inset: 16px 16px auto;
  padding: 8px 12px;
  color: var(--ink);
  font-weight: 400;
  text-align: start;
  strong {
    display: block;
  }
}

/* Hidden, not removed, so that the technician's app keeps running. */
.at-desk {
  .panel,
  .technician {
    display: none;
  }
  .supervisor {
    flex: 6 1 920px;
  }
}
