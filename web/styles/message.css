.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 10px;
  max-width: 420px;
  padding-block: 24px 12vh;
  text-align: center;
}
.message h1 {
  font-size: 1.375rem;
}
.message-actions {
  display: grid;
  gap: 12px;
  width: 100%;
  margin-top: 12px;
}
.message-actions .error-text {
  justify-content: center;
}
.illustration {
  position: relative;
}
.illustration-drawing {
  display: block;
  width: 220px;
}
.illustration .icon {
  position: absolute;
  top: 102px;
  left: 138px;
  width: 46px;
  padding: 11px;
  border-radius: 14px;
  background: var(--tone);
  color: var(--surface);
}
.code-form .input {
  min-height: 60px;
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-align: center;
  text-transform: uppercase;
}
