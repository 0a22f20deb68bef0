html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #050505;
  font-family: Roboto, system-ui, sans-serif;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/* Android shows no outline of its own and selects no text; FocusPressable draws the focus ring. */
:where(:focus-visible) {
  outline: none;
}
body {
  user-select: none;
}
.activity {
  position: absolute;
  inset: 0;
  display: flex;
}
.activity[inert] {
  visibility: hidden;
}
.article-frame {
  flex: 1;
  border: 0;
  background: #fff;
}
.gradient {
  position: absolute;
  inset: 0;
  border-radius: inherit;
}
/* Android focuses no button on touch, so only keyboard focus shows the ring. */
:focus:not(:focus-visible) {
  outline: none !important;
}
