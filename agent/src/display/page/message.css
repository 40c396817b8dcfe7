#message {
  display: flex;
  gap: 2rem;
  padding: 3rem 2.5rem 4rem;
  text-align: center;
}
#message-image,
#message-box {
  flex: 1;
  min-width: 0;
  min-height: 0;
}
#message-image {
  object-fit: contain;
}
#message-box {
  display: flex;
  align-items: center;
}
#message-text {
  width: 100%;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.18;
  text-wrap: balance;
  white-space: pre-line;
}
#message .hint {
  position: absolute;
  inset: auto 0 1.4rem;
  font-size: 0.8rem;
}
@media (orientation: portrait) {
  #message {
    flex-direction: column;
    padding-inline: 2rem;
  }
}
