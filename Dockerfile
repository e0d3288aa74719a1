FROM node:22-bookworm AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc tsconfig.base.json ./
COPY contract/package.json contract/
COPY backend/package.json backend/
RUN npm ci --workspace backend --include-workspace-root --ignore-scripts
COPY contract contract
COPY backend backend
RUN npm run build --workspace backend && npm ci --workspace backend --omit dev --ignore-scripts

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0
WORKDIR /app
# The CLI draws the serial and the claim code on a controller's label.
COPY --from=build /etc/fonts/fonts.conf /etc/fonts/
COPY --from=build /usr/share/fonts /usr/share/fonts
COPY --from=build /app .
USER node
EXPOSE 3000
CMD ["node", "--enable-source-maps", "backend/dist/index.js"]
