button,
select {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid var(--quiet);
  border-radius: 6px;
  background: var(--plate);
  color: var(--ink);
  font: inherit;
  cursor: pointer;
}
select {
  min-width: 0;
  padding: 0 8px;
}
button {
  color: var(--brand);
  font-weight: 600;
  &:active,
  &:disabled {
    opacity: 0.7;
  }
  &.main {
    border-color: var(--brand);
    background: var(--brand);
    color: var(--onFill);
  }
  &.danger {
    border-color: var(--danger);
    background: var(--danger-wash);
    color: var(--danger);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 8px;
  > label,
  legend {
    font-weight: 600;
  }
  p {
    color: var(--quiet);
    font-size: 13px;
    overflow-wrap: anywhere;
  }
  code {
    white-space: nowrap;
  }
  img {
    width: 100%;
    border-radius: 6px;
  }
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  border: 0;
  legend {
    margin-bottom: 8px;
  }
  label {
    position: relative;
    flex: 1 1 auto;
    border: 1px solid var(--edge);
    border-radius: 6px;
    line-height: 34px;
    text-align: center;
  }
  .panel & label {
    flex-basis: 40%;
  }
  label:has(:checked) {
    border-color: var(--brand);
    background: var(--brand-wash);
    color: var(--brand);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-weight: 600;
  cursor: pointer;
  input {
    width: 48px;
    height: 28px;
    padding: 3px;
    border: 1px solid var(--quiet);
    border-radius: 6px;
    color: var(--quiet);
    appearance: none;
    cursor: inherit;
  }
  input::before {
    content: '';
    display: block;
    width: 20px;
    height: 20px;
    border-radius: 3px;
    background: currentcolor;
  }
  input:checked {
    padding-left: 23px;
    border-color: var(--brand);
    background: var(--brand);
    color: var(--onFill);
  }
}
