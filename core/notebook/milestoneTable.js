/**
 * What to look out for by each age in months, by area. The ages and skills follow the 2022
 * checklists of CDC's "Learn the Signs. Act Early."; the words are ours. Records hold the keys, so
 * a key never changes.
 */
// prettier-ignore
export const MILESTONE_TABLE = {
  2: {
    social: { soothed: 'Is soothed by a voice or a cuddle', gazes: 'Gazes at the person holding them', brightens: 'Brightens as you come near', smilesBack: 'Returns a smile' },
    language: { gurgles: 'Has little noises besides a cry', startles: 'Notices a sudden loud noise' },
    thinking: { tracks: 'Follows you about with their eyes', studiesToy: 'Keeps their gaze on a toy for a few seconds' },
    movement: { liftsHead: 'Lifts their head in tummy time', wriggles: 'Wriggles all four limbs', unclenches: 'Unclenches their fists for a moment' },
  },
  4: {
    social: { smilesFirst: 'Smiles first, to catch your eye', giggles: 'Gives the beginnings of a laugh in play', seeksAttention: 'Wriggles or calls to keep you interested' },
    language: { coos: 'Coos with long vowel sounds', answers: 'Answers your chatter with noises', findsVoice: 'Looks round to find who is speaking' },
    thinking: { expectsFeed: 'Opens wide at the sight of a feed when hungry', findsHands: 'Has discovered their own hands' },
    movement: { steadyHead: 'Has no head wobble while carried', grips: 'Keeps hold of a rattle once given it', bats: 'Bats at dangling things', mouthsHands: 'Gets their fists to their mouth', forearms: 'Props on their forearms in tummy time' },
  },
  6: {
    social: { recognises: 'Recognises family and friends', mirror: 'Enjoys their own reflection', laughs: 'Has a proper laugh' },
    language: { soundTurns: 'Swaps noises with you, turn by turn', raspberries: 'Splutters with their tongue out for fun', squeals: 'Lets out high squeals' },
    thinking: { mouthsThings: 'Tries out objects by mouthing them', reaches: 'Stretches for something they fancy', refuses: 'Shuts their mouth when they have had enough' },
    movement: { rolls: 'Flips from their front onto their back', straightArms: 'Raises their chest on straight arms', tripod: 'Sits propped on their own hands' },
  },
  9: {
    social: { wary: 'Is wary of new people', faces: 'Has a different face for each mood', ownName: 'Responds to their own name', missesYou: 'Minds when you go out of the room', peekaboo: 'Finds peekaboo funny' },
    language: { babbles: 'Babbles strings of syllables', armsUp: 'Asks for a lift with raised arms' },
    thinking: { searches: 'Searches for something that has fallen from view', bangs: 'Knocks one toy against another' },
    movement: { sitsUp: 'Sits themselves up', passes: 'Passes a toy between their hands', rakes: 'Drags food closer with their fingers', sits: 'Stays sitting with nothing to lean on' },
  },
  12: {
    social: { clappingGames: 'Joins in clapping games and the like' },
    language: { waves: 'Gives a goodbye wave', namesParent: 'Has a name for a parent', heedsNo: 'Hesitates on hearing “no”' },
    thinking: { dropsIn: 'Drops a toy into a pot or box', findsHidden: 'Hunts for a toy they watched you cover' },
    movement: { pullsUp: 'Hauls themselves onto their feet', cruises: 'Cruises along the sofa', sips: 'Sips from an open cup held for them', pincer: 'Pinches up crumbs with finger and thumb' },
  },
  15: {
    social: { imitates: 'Does what another child is doing', showsToy: 'Holds up a favourite thing for you to see', claps: 'Applauds in delight', cuddlesToy: 'Gives a teddy a cuddle', kisses: 'Offers you a kiss or a cuddle' },
    language: { firstWords: 'Attempts a word or two beyond your names', knowsThings: 'Glances at an everyday thing you mention', gestureRequest: 'Does as asked when you also gesture', pointsToAsk: 'Points at what they want' },
    thinking: { usesThings: 'Has a go at using a brush or a cup properly', stacks: 'Balances one brick on another' },
    movement: { firstSteps: 'Manages several steps alone', fingerFood: 'Eats some finger food unaided' },
  },
  18: {
    social: { checksBack: 'Wanders off, checking back for you', pointsToShare: 'Points things out to share them', washesHands: 'Offers their hands at washing time', sharesBook: 'Stays with a picture book for several pages', helpsDress: 'Lends an arm or a foot when being dressed' },
    language: { threeWords: 'Attempts at least three words beyond your names', spokenRequest: 'Does one simple thing on words alone' },
    thinking: { housework: 'Imitates your housework', simplePlay: 'Uses a toy as meant, such as rolling a train' },
    movement: { walks: 'Gets about on foot, unaided', scribbles: 'Makes marks with a crayon', openCup: 'Manages an open cup, with spills', feedsSelf: 'Gets through a meal by hand', triesSpoon: 'Has a go with a spoon', climbs: 'Gets up onto the sofa and down again alone' },
  },
  24: {
    social: { concern: 'Shows concern at someone’s tears', readsFace: 'Takes their cue from you somewhere new' },
    language: { findsPicture: 'Finds the picture that you name', twoWords: 'Joins two words into a phrase', bodyParts: 'Can show you two parts of their body', gestures: 'Has more signs, such as a nod or a blown kiss' },
    thinking: { twoHands: 'Steadies a thing with one hand and works it with the other', switches: 'Experiments with a toy’s buttons and dials', combinesToys: 'Brings several toys into one game' },
    movement: { kicks: 'Sends a ball off with their foot', runs: 'Breaks into a run', stairs: 'Goes up some steps on foot, helped or not', spoon: 'Spoons up their own food' },
  },
  30: {
    social: { alongside: 'Plays alongside others, and now and then together', showsOff: 'Calls you over to watch a trick', routines: 'Goes along with a routine, such as tidying, when prompted' },
    language: { fiftyWords: 'Has a vocabulary of around fifty words', verbs: 'Makes short phrases with a verb in them', namesPicture: 'Tells you what a picture is', pronouns: 'Speaks of themselves as “I” or “me”' },
    thinking: { pretends: 'Lets one thing stand for another in play', solves: 'Works out how to get at something', twoSteps: 'Carries out a request with two parts', oneColour: 'Picks out a colour that you name' },
    movement: { twists: 'Twists a lid off or a knob round', undresses: 'Wriggles out of loose clothes', jumps: 'Does a two-footed jump', pages: 'Leafs through a book page by page' },
  },
  36: {
    social: { settles: 'Settles inside ten minutes of a goodbye', joinsIn: 'Goes over to join other children’s games' },
    language: { chats: 'Keeps up a chat for two turns each', questions: 'Is full of who, what, where and why', namesAction: 'Tells you what someone in a picture is doing', saysName: 'Can tell someone their name', understood: 'Is mostly understood outside the family' },
    thinking: { circle: 'Copies a circle after watching you', heedsHot: 'Keeps away from what you say is hot' },
    movement: { threads: 'Threads big beads on a lace', dresses: 'Gets into some loose clothes alone', fork: 'Spears food with a fork' },
  },
  48: {
    social: { rolePlay: 'Takes on a character in make-believe', asksForFriends: 'Asks to see a friend', comforts: 'Tries to cheer up someone who is upset', cautious: 'Holds back from an obvious risk', helps: 'Is keen to lend a hand', fitsPlace: 'Behaves to suit the place they are in' },
    language: { sentences: 'Speaks four or more words at a stretch', recites: 'Knows bits of a song or story by heart', recounts: 'Reports something from their day', explains: 'Can say what an everyday thing is for' },
    thinking: { colours: 'Calls several colours by name', predicts: 'Knows the next part of a favourite story', drawsPerson: 'Draws a figure that has at least three parts' },
    movement: { catches: 'Usually catches a big ball', serves: 'Dishes up or pours while you watch', unbuttons: 'Undoes a button or two', pencilGrip: 'Grips a pencil with fingertips and thumb' },
  },
  60: {
    social: { takesTurns: 'Waits their turn and keeps to a game’s rules', performs: 'Puts on a show for you', chores: 'Has small jobs around the house' },
    language: { tellsStory: 'Tells a tale in which two or more things happen', recalls: 'Can say what happened in a story just heard', converses: 'Keeps up a chat for four or more turns each', rhymes: 'Spots or makes up a rhyme' },
    thinking: { counts: 'Recites the numbers up to ten', numerals: 'Reads some of the figures 1 to 5', timeWords: 'Talks of yesterday, tomorrow or tonight', concentrates: 'Sticks at a task away from a screen for five to ten minutes', writes: 'Forms a few letters of their own name', letters: 'Reads out a few letters' },
    movement: { buttons: 'Does up a button or two', hops: 'Can hop on a single leg' },
  },
};
