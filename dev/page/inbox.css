.inbox {
  flex: 2 1 225px;
  min-width: 0;
  max-width: 376px;
  .indicator {
    min-width: 32px;
    padding: 2px 8px;
    border-radius: 6px;
    background: var(--window);
    color: var(--indicator);
    font-weight: 600;
    text-align: center;
  }
  .plate {
    display: flex;
    flex-direction: column;
    height: var(--phone-height);
  }
  ol {
    flex: 1;
    overflow-y: auto;
  }
  li {
    display: flex;
    flex-direction: column;
    gap: 4px;
    margin-bottom: 8px;
    padding: 8px 12px;
    border-radius: 0 6px 6px;
    background: var(--good-wash);
    overflow-wrap: anywhere;
  }
  .empty {
    background: none;
    color: var(--quiet);
    text-align: center;
  }
  .recipient {
    display: flex;
    justify-content: space-between;
    gap: 8px;
    color: var(--good);
    font-size: 13px;
  }
  time {
    flex: none;
  }
  .text {
    white-space: pre-line;
  }
  .text:not(:lang(en)) {
    line-height: 1.7;
  }
  a {
    padding: 8px 12px;
    border: 1px solid var(--edge);
    border-radius: 6px;
    background: var(--plate);
    color: var(--brand);
    font-weight: 600;
  }
}
